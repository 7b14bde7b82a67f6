import type { BannerPlacement } from '../../../src/database/tables.js';
import type { BannerPicture } from '../pictures/renderBannerPicture.ts';

export interface DemoBanner {
  placement: BannerPlacement;
  title: string;
  subtitle: string;
  advertiser: string;
  targetUrl: string;
  picture: BannerPicture;
}

/** Fictional advertisers, in display order. */
export const demoBanners: DemoBanner[] = [
  {
    placement: 'home',
    title: 'من برلين إلى الأهل',
    subtitle: 'اشحن طرودك مع «سنونو للشحن»',
    advertiser: 'سنونو للشحن',
    targetUrl: 'https://example.com/cargo',
    picture: { color: '#0B6E75', objects: ['airplane', 'luggage', 'package'] },
  },
  {
    placement: 'home',
    title: 'العربية لأطفالك',
    subtitle: 'دروس عن بُعد مع «ألف باء تاء»',
    advertiser: 'ألف باء تاء',
    targetUrl: 'https://example.com/lessons',
    picture: { color: '#6B3F94', objects: ['graduation-cap', 'books', 'pencil'] },
  },
  {
    placement: 'home',
    title: 'مونة البيت إلى بابك',
    subtitle: 'زيت وزعتر وعسل من «خابية»',
    advertiser: 'خابية',
    targetUrl: 'https://example.com/pantry',
    picture: { color: '#1F7A4D', objects: ['olive', 'basket', 'honey-pot'] },
  },
  {
    placement: 'search',
    title: 'صوت الأهل أقرب',
    subtitle: 'مكالمات دولية مع «مرسال»',
    advertiser: 'مرسال',
    targetUrl: 'https://example.com/calls',
    picture: { color: '#24589E', objects: ['satellite-antenna', 'mobile-phone', 'headphone'] },
  },
  {
    placement: 'map',
    title: 'تنتقل إلى بيت جديد؟',
    subtitle: 'اترك الحمل على «همّة للنقل»',
    advertiser: 'همّة للنقل',
    targetUrl: 'https://example.com/moving',
    picture: { color: '#0B6E75', objects: ['house', 'delivery-truck', 'package'] },
  },
];
