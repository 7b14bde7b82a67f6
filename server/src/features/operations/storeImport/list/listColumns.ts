import { parseCoordinates } from '../../../../input/pastedCoordinates.ts';
import { type ColumnMapping, suggestMapping } from '../../../platform/imports/files/columnMapping.ts';
import type { FileColumn } from '../../../platform/imports/files/fileContent.ts';

export const HEADER_ALIASES = {
  name: `name, الاسم, store name, business name, اسم المتجر, اسم المحل, name en, english name, الاسم بالإنجليزية, nom, title,
    firma, firmenname, bezeichnung, enseigne, business, store, shop, restaurant, mosque, المتجر, المحل, المطعم, المسجد,
    * name, اسم *, nom *, name *`,
  arabicName:
    'arabic name, name ar, name arabic, الاسم بالعربية, الاسم بالعربي, الاسم العربي, arabischer name, nom arabe',
  category:
    'category, التصنيف, الفئة, النشاط, نوع النشاط, kategorie, branche, catégorie, category name, categories, type, النوع, * category',
  specialty: 'specialty, speciality, التخصص, cuisine, المطبخ, spezialität, küche, spécialité',
  description: 'description, الوصف, نبذة, about, beschreibung',
  address: `address, العنوان, full address, adresse, anschrift, street address, street, street name, الشارع, اسم الشارع,
    straße, rue, address 1, address line 1, formatted address, location, * location, عنوان *`,
  houseNumber: 'house number, street number, رقم المبنى, hausnummer, hausnr',
  postcode: 'postcode, postal code, zip, zip code, الرمز البريدي, plz, postleitzahl, code postal',
  city: 'city, town, المدينة, stadt, ort, ville, commune',
  lat: 'latitude, lat, خط العرض, دائرة العرض, breitengrad, breite, y, * lat, * latitude, latitude *',
  lng: 'longitude, lng, lon, long, خط الطول, längengrad, länge, x, * lng, * lon, * longitude, longitude *',
  mapLink: `map link, رابط الخريطة, coordinates, الإحداثيات, koordinaten, coordonnées, gps, lat lng, lat long, google maps,
    map, الخريطة`,
  phone:
    'phone, الهاتف, phone number, رقم الهاتف, telephone, tel, telefon, telefonnummer, mobile, الجوال, رقم الجوال, تلفون, * phone, phone *',
  whatsapp: 'whatsapp, واتساب, واتس, whatsapp *, * واتساب',
  website: 'website, الموقع الإلكتروني, webseite, homepage, site web, site, web, url, link, الرابط, الموقع',
  instagram: 'instagram, إنستغرام, انستقرام, انستجرام',
  facebook: 'facebook, فيسبوك',
  hours:
    'opening hours, ساعات العمل, hours, working hours, أوقات العمل, الدوام, أوقات الدوام, öffnungszeiten, horaires',
  halal: 'halal, حلال',
  attributes: 'features, المزايا, attributes, merkmale',
  sourceId: 'id, المعرّف, source id, store id, place id, osm id, ref',
};

export type ListField = keyof typeof HEADER_ALIASES;

export const LIST_FIELDS = Object.keys(HEADER_ALIASES) as ListField[];

export const TEMPLATE_TITLES = {
  en: 'ID,Name,Category,Specialty,Address,Map link,Phone,WhatsApp,Website,Instagram,Facebook,Opening hours,Halal,Features,Description',
  ar: 'المعرّف,الاسم,التصنيف,التخصص,العنوان,رابط الخريطة,الهاتف,واتساب,الموقع الإلكتروني,إنستغرام,فيسبوك,ساعات العمل,حلال,المزايا,الوصف',
};

const MAP_URL_PATTERN = /^(?:geo:|https?:\/\/\S*(?:\bmaps\b|openstreetmap\.org))/i;
/** A title such as "Link" or "Location" does not say whether its column has positions. */
const AMBIGUOUS_FIELDS: (ListField | undefined)[] = ['address', 'website', undefined];

export function suggestListMapping(columns: FileColumn[]): ColumnMapping<ListField> {
  const titles = columns.map(column => column.title);
  const mapping = suggestMapping(titles, HEADER_ALIASES);
  const linkIndex = columns.findIndex(
    ({ sampleValue }, index) =>
      AMBIGUOUS_FIELDS.includes(LIST_FIELDS.find(field => mapping[field] === index)) &&
      (MAP_URL_PATTERN.test(sampleValue) || parseCoordinates(sampleValue) !== null),
  );
  if (mapping.mapLink !== undefined || linkIndex === -1) {
    return mapping;
  }
  return {
    ...Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== linkIndex)),
    mapLink: linkIndex,
  };
}
