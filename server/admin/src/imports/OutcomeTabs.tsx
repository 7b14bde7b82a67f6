import { Box, ButtonBase, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { useFormatters } from '../i18n/useFormatters.ts';
import { type Outcome, OUTCOME_TONES, OUTCOMES } from './tones.ts';

interface OutcomeTabsProps {
  counts: Record<Outcome, number>;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeTabs({ counts, value, onChange }: OutcomeTabsProps): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
      {OUTCOMES.map(outcome => {
        const tone = counts[outcome] > 0 ? OUTCOME_TONES[outcome] : 'secondary';
        const isSelected = outcome === value;
        return (
          <ButtonBase
            key={outcome}
            aria-pressed={isSelected}
            onClick={() => onChange(outcome)}
            sx={{
              flex: { xs: '1 1 20%', sm: '1 1 0' },
              flexDirection: 'column',
              minWidth: 'max-content',
              px: 0.5,
              py: 1.5,
              border: 1,
              borderRadius: '16px',
              borderColor: isSelected ? `${tone}.main` : 'divider',
              bgcolor: isSelected ? `${tone}.light` : 'background.paper',
            }}
          >
            <Typography component="span" variant="h1" color={tone} sx={{ fontSize: 24 }}>
              {formatNumber(counts[outcome])}
            </Typography>
            <Typography component="span" variant="body2">
              {translate(`store-imports.outcomes.${outcome}`)}
            </Typography>
          </ButtonBase>
        );
      })}
    </Box>
  );
}
