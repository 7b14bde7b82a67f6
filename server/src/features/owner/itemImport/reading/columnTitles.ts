import type { HeaderAliases } from '../../../platform/imports/files/columnMapping.ts';
import type { ImportField, ItemMapping } from '../schemas.ts';

/** `otherName` and `id` are weaker evidence for `title` and `sku`. `price` only helps to identify the header row. */
export const HEADER_ALIASES: HeaderAliases<ImportField | 'otherName' | 'id' | 'weightUnit'> = {
  title: `product name, item name, product title, title, name, اسم المنتج, اسم الصنف, اسم المادة, اسم السلعة, الاسم,
    artikelname, produktname, artikelbezeichnung, produktbezeichnung, bezeichnung, artikeltext, titel, nom du produit,
    nom produit, nom de l'article, désignation, libellé, nom, titre, intitulé, product, products, item, items, service,
    dish, المنتج, المنتجات, الصنف, المادة, السلعة, الخدمة, الوجبة, الطبق, البيان, produkt, artikel, ware, leistung,
    gericht, produit, article, prestation, plat`,
  priceKind: 'price kind, طريقة التسعير',
  salePrice: `sale price, offer price, discounted price, discount price, special price, promo price, السعر المخفض,
    سعر العرض, سعر التخفيض, السعر بعد الخصم, angebotspreis, aktionspreis, sonderpreis, prix promo, tarif promo,
    prix soldé`,
  price: `price, السعر, الثمن, preis, vk, verkaufspreis, einzelpreis, prix, tarif, * price, price *, سعر *, * preis,
    preis *, vk *, verkaufspreis *, prix *, tarif *`,
  currency: 'currency, currency code, العملة, währung, waehrung, devise, monnaie',
  unit: `unit, uom, price unit, sold by, الوحدة, وحدة البيع, وحدة القياس, einheit, mengeneinheit, verkaufseinheit,
    unité, unité de vente`,
  size: `size, pack size, weight, net weight, volume, الحجم, الوزن, العبوة, السعة, المقاس, inhalt, größe, groesse,
    gewicht, füllmenge, menge, gebinde, contenance, poids, taille, format, conditionnement`,
  section: `section, category, categories, department, group, product type, القسم, التصنيف, التصنيفات, تصنيف المنتج,
    الفئة, المجموعة, الصنف, kategorie, kategorien, warengruppe, artikelgruppe, produktgruppe, gruppe, abteilung,
    catégorie, rayon, famille, * category name, * category, category *, * category *, اسم القسم, اسم المجموعة, اسم التصنيف, اسم الفئة,
    تصنيف *, فئة *`,
  description: `description, body html, short description, product description, item description, details, الوصف,
    وصف المنتج, وصف الصنف, وصف قصير, التفاصيل, beschreibung, kurzbeschreibung, artikelbeschreibung, descriptif,
    description courte`,
  barcode: `barcode, ean, ean13, gtin, upc, الباركود, الرمز الشريطي, strichcode, code-barres, code-barre, code à barres,
    gencod, * barcode, barcode *, * باركود, باركود *, ean *, * ean, gtin *`,
  sku: `sku, item code, product code, item number, item no, article number, product id, item id, code, ref, reference,
    plu, رمز المنتج, رمز الصنف, رمز المادة, كود المنتج, كود الصنف, رقم المنتج, رقم الصنف, رقم المادة, الكود, الرمز,
    artikelnummer, artikelnr, artnr, ugs, code article, code produit, * sku, sku *`,
  availability: `available, availability, in stock, stock status, متوفر, التوفر, متاح, حالة المنتج, verfügbar,
    verfügbarkeit, vorrätig, lieferbar, disponible, disponibilité, en stock, status, الحالة, statut`,
  otherName: '* name, name *, * name *, اسم *, nom *, bezeichnung *, désignation *, libellé *',
  id: 'id, المعرف',
  weightUnit: 'weight unit, وحدة الوزن',
};

// These patterns apply to a title after normalizeText.

/** A profit or a margin reveals the cost. */
export const COST_TITLE_PATTERN =
  /\b(costs?|cogs|buy|buying|profit|margin|ek|marge|couts?|achat|revient|pa|pmp)\b|costprice|unitcost|buy(ing)?price|purchas|(supplier|vendor) price|einkauf|einstand|ekpreis|kosten\b|gewinn|lieferantenpreis|prix fournisseur|كلفه|تكاليف|(شرا|ربح|ارباح|عموله)( |$)|راس ?(ال)?مال|سعر (ال)?(مورد|توريد)/;
export const PRICE_TITLE_PATTERN =
  /price|preis|prix|tarif|\b(vk|pv|pu|ttc|brutto|mrp|fee|retail|wholesale)\b|سعر|اسعار|ثمن|(^| )(ال)?(م?بيع|مفرق|قطاعي|جمله)( |$)/;
/** A price that customers do not pay: a former one, or one that is derived for a unit. */
export const REFERENCE_PRICE_TITLE_PATTERN = /\b(compare|measure|old|alter|ancien)\b|grundpreis|قديم|سابق/;
/** It can be what the store pays or what it charges. */
export const WHOLESALE_TITLE_PATTERN = /wholesale|grosshandel|\bgros\b|جمله/;

/** Only Qareeb's export has a column for the price kind. Its text is taken as it is, and an empty cell clears a field. */
export function isOwnExport(mapping: ItemMapping): boolean {
  return mapping.priceKind !== undefined;
}
