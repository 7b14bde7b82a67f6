import { createTheme, type PaletteMode, type Theme, type ThemeOptions } from '@mui/material';

import { PALETTES, STAR_COLORS } from './palettes.ts';

/** As in the app, a field is a filled box with its label above it. */
const FIELD_OVERRIDES: ThemeOptions['components'] = {
  MuiTextField: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
  MuiFormLabel: {
    styleOverrides: {
      root: ({ theme }) => ({
        // The coral of a focused label would read as an error.
        '&:not(.Mui-error)': { color: theme.palette.text.primary },
        fontSize: 14,
        fontWeight: 600,
        marginBottom: 6,
      }),
    },
  },
  MuiInputLabel: { styleOverrides: { root: { position: 'static', transform: 'none', pointerEvents: 'auto' } } },
  RaCheckboxGroupInput: { styleOverrides: { root: { '& .RaCheckboxGroupInput-label': { transform: 'none' } } } },
  MuiFormHelperText: { styleOverrides: { root: { marginLeft: 0, marginRight: 0, fontSize: 13 } } },
  MuiOutlinedInput: {
    styleOverrides: {
      root: ({ theme }) => ({ backgroundColor: theme.palette.secondary.light, minHeight: 48 }),
      // A field's direction follows its own text, since Arabic content is also typed in the English console.
      input: ({ theme }) => ({
        unicodeBidi: 'plaintext',
        textOverflow: 'ellipsis',
        // iOS zooms into a focused field whose text is smaller.
        fontSize: 16,
        '&::placeholder': { color: theme.palette.text.secondary, opacity: 1 },
      }),
      notchedOutline: { top: 0, borderColor: 'transparent', legend: { display: 'none' } },
    },
  },
};

export function createConsoleTheme(mode: PaletteMode, direction: 'ltr' | 'rtl'): Theme {
  return createTheme({
    direction,
    palette: { mode, ...PALETTES[mode] },
    shape: { borderRadius: 12 },
    typography: {
      fontFamily: "'IBM Plex Sans Arabic', system-ui, sans-serif",
      fontWeightMedium: 600,
      h1: { fontSize: 'clamp(22px, 6.2vw, 28px)', fontWeight: 700, lineHeight: 1.5 },
      h2: { fontSize: 19, fontWeight: 700, lineHeight: 1.6 },
      h3: { fontSize: 16, fontWeight: 600, lineHeight: 1.6 },
      body1: { fontSize: 15, lineHeight: 1.7 },
      body2: { fontSize: 13.5, lineHeight: 1.7 },
      button: { fontSize: 14.5, textTransform: 'none' },
    },
    components: {
      ...FIELD_OVERRIDES,
      MuiButtonBase: {
        styleOverrides: {
          root: ({ theme }) => ({ '&.Mui-focusVisible': { outline: `2px solid ${theme.palette.text.primary}` } }),
        },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: { root: { minHeight: 44, paddingInline: 16, whiteSpace: 'nowrap' } },
      },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderRadius: 16 } } },
      MuiDialog: {
        defaultProps: { fullWidth: true, maxWidth: 'xs' },
        styleOverrides: {
          paper: ({ theme }) => ({
            width: 'calc(100% - 24px)',
            maxHeight: 'calc(100% - 24px)',
            margin: 12,
            borderRadius: 24,
            [theme.breakpoints.up('sm')]: { padding: 8 },
            // As in a dialog without a form, only the content scrolls, and the buttons stay in view.
            '& > form': { display: 'flex', flexDirection: 'column', minHeight: 0 },
          }),
        },
      },
      MuiDialogActions: { styleOverrides: { root: { flexWrap: 'wrap', rowGap: 4, padding: '8px 24px 16px' } } },
      // At the bottom, a notification would cover a form's buttons on a narrow screen. At the top, it covers the title.
      RaNotification: {
        defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } },
        styleOverrides: {
          root: ({ theme }) => ({ pointerEvents: 'none', [theme.breakpoints.up('md')]: { top: 'auto', bottom: 24 } }),
        },
      },
      MuiRating: { styleOverrides: { iconFilled: { color: STAR_COLORS[mode] } } },
    },
  });
}
