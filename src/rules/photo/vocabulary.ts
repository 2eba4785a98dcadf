import {CURRENCY_MARK} from '../parseAmount';

// Each export is a piece of a pattern, for text in lower case.

/** Latin, Greek and Cyrillic: the scripts that put spaces between words. */
export const LETTER = '[a-zß-öø-ɏͰ-ӿ]';

/** Matches any of the space-separated patterns, but not as a part of a longer word. */
function anyOf(...lists: string[]): string {
  const edge = `(?:(?<!${LETTER})|(?!${LETTER}))`;
  return `${edge}(?:${lists.join(' ').replaceAll(' ', '|')})${edge}`;
}

/** A photo may come from a shop in any country. */
export const MARK = anyOf(
  CURRENCY_MARK,
  '[a-z]{1,3}\\$ [₠-₿฿﷼]',
  'sek nok dkk pln czk huf ron bgn rub uah brl mxn ars clp zar aed sar thb vnd idr myr php',
  'kr\\.? zł kč ft lei tl rp\\.? rm руб\\.? р\\. грн лв đ',
);

/** What recognisers make of a small ¥. */
export const MISREAD_YEN = anyOf('y 羊 半 \\+');

export const PRICE_TO_PAY = anyOf(
  '到手价? [券劵]后价? 折后价? 补贴后? 优惠后 实付款? 合计 仅售 税込',
  '(?:现|特|秒杀|活动|促销|优惠|会员|拼单|抢购|补贴)价 (?:現|特|優惠)價 할인가',
  'now sale only total (?:sale|our|your|deal|special|offer)\\sprice jetzt nur maintenant ahora',
);

export const PRICE_LABEL = anyOf(
  '[价價]格? 価格 가격 판매가',
  'price from preis prix precio prezzo preço prijs pris cena цена',
);

export const FORMER_PRICE = anyOf(
  '(?:原|吊牌|划线|市场|专柜|日常|参考|指导)价 原價 优惠前 通常価格 정가',
  'was before rrp msrp mrp reg\\.? regular originally list compare\\sat',
  '(?:list|regular|original|old|typical)\\sprice uvp statt antes avant',
);

/** Money that is not the thing's price: savings, shipping, deposits. */
export const SIDE_AMOUNT_BEFORE = anyOf(
  '省 降 返 优惠 补贴 [券劵] 运费 邮费 快递 定金 首付 月供 送料',
  'save saving savings discount coupon over spend deposit',
);

export const SIDE_AMOUNT_AFTER = anyOf(
  '优惠[券劵] [券劵](?!后) 红包 /\\s?[月期] [x×]\\s?\\|',
  'off coupon discount shipping delivery /\\s?mo(?:nth)? (?:a|per)\\smonth',
);

/** After a number, these make it a measure or a count. */
export const UNIT = anyOf(
  '% ‰ ° ″ " ★',
  '[kmgt]b [km]?g m?l cl oz lbs? [kcm]?m inch(?:es)? mah k?w v [kmg]?hz mp',
  'x pcs? pieces? packs? pairs? items? stars? reviews? ratings? sold bought left',
  'days? hours? hrs? mins? months? years? [ap]m',
  '[折期件个個只条双包袋盒瓶罐片台张人次天年月日号岁寸克斤升米码](?![邮后均销供货猫])',
  '毫升 毫安 英寸 公斤 千克 厘米 小时 分钟? 评价 好评 评论 已售',
);

/** Before a number, these make it a count or a code. */
export const COUNT_LABEL = anyOf(
  '已售 已拼 已抢 月销量? 销量 库存 仅剩 评价 评论 评分 货号 型号 编号 条码 尺码 电话 双',
  'sku model size qty quantity tel upc ean isbn rated item\\sno\\.? #',
);

export const MONTH_NAME = anyOf(
  'january february march april may june july august september october november december',
  '(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\\.?',
);
