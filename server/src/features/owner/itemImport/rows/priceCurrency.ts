import { currencySchema, listCurrencyLabels } from '../../../../input/currencies.ts';

/** Labels that are read as these currencies unless the default currency has the same label. */
const CURRENCY_BY_LABEL = new Map(
  Object.entries({
    EUR: '€ euro euros يورو',
    USD: '$ us$ دولار',
    GBP: '£',
    TRY: '₺ tl',
    ILS: '₪ nis شيكل شيقل',
    SAR: 'رس sr',
    AED: 'دإ',
    QAR: 'رق',
    KWD: 'دك kd',
    JOD: 'دأ jd',
    IQD: 'دع',
    EGP: 'جم le',
    LBP: 'لل',
    SYP: 'لس',
    MAD: 'دم',
    TND: 'دت dt',
    DZD: 'دج da',
  }).flatMap(([currency, labels]) => labels.split(' ').map(label => [label, currency])),
);

function normalizeLabel(label: string): string {
  return label.replaceAll(/[^\p{L}\p{Sc}]/gu, '').toLowerCase();
}

/** Returns the currency that `label` names. ريال or $ means `defaultCurrency` if that is a riyal or a dollar. */
export function findCurrency(label: string, defaultCurrency: string | null): string | undefined {
  const normalizedLabel = normalizeLabel(label);
  if (defaultCurrency) {
    const defaultLabels = listCurrencyLabels(defaultCurrency).flatMap(name => [name, ...name.split(' ')]);
    if (defaultLabels.map(normalizeLabel).includes(normalizedLabel)) {
      return defaultCurrency;
    }
  }
  return CURRENCY_BY_LABEL.get(normalizedLabel) ?? currencySchema.safeParse(normalizedLabel).data;
}

/** Reads the symbol or the upper-case code in a title such as `Preis (€)` or `Price USD`. */
export function findTitleCurrency(columnTitle: string, defaultCurrency: string | null): string | undefined {
  const labels = columnTitle.match(/\p{Sc}|\b[A-Z]{3}\b|(?<=\()[^()]+(?=\))|(?<=بال)\S+|\b[Ee]uros?\b/gu) ?? [];
  return labels.map(label => findCurrency(label, defaultCurrency)).find(currency => currency !== undefined);
}
