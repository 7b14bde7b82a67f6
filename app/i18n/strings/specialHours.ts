import type { ArabicStrings } from '../stringTypes';

export const en = {
  title: 'Special hours',
  temporaryClosure: 'Temporary closure',
  holidays: { ramadan: 'Ramadan hours', eid_al_fitr: 'Eid al-Fitr', eid_al_adha: 'Eid al-Adha' },
  dateRange: '{{startDate}} to {{endDate}}',
  reopensOn: 'reopens {{date}}',
  form: {
    summary: 'Ramadan, Eid or a holiday',
    hint: 'They replace your weekly hours on the days you choose, and visitors see them two weeks ahead.',
    closedUntil: 'Closed until…',
    otherDates: 'Other dates',
    reloadHolidays: 'Load the Ramadan and Eid dates',
    label: 'Title (optional)',
    open: 'We open',
    firstDay: 'First day',
    lastDay: 'Last day',
    remove: 'Remove {{title}}',
  },
};

export const ar: ArabicStrings<typeof en> = {
  title: 'ساعات خاصة',
  temporaryClosure: 'إغلاق مؤقت',
  holidays: { ramadan: 'ساعات رمضان', eid_al_fitr: 'عيد الفطر', eid_al_adha: 'عيد الأضحى' },
  dateRange: 'من {{startDate}} إلى {{endDate}}',
  reopensOn: 'يفتح في {{date}}',
  form: {
    summary: 'رمضان أو العيد أو إجازة',
    hint: 'تحلّ محل ساعاتك المعتادة في الأيام التي تختارها، ويراها الزوار قبل أسبوعين.',
    closedUntil: 'مغلق حتى…',
    otherDates: 'أيام أخرى',
    reloadHolidays: 'حمّل تواريخ رمضان والعيدين',
    label: 'المناسبة (اختياري)',
    open: 'نفتح',
    firstDay: 'اليوم الأول',
    lastDay: 'اليوم الأخير',
    remove: 'احذف {{title}}',
  },
};
