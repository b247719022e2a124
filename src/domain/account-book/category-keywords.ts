/** The names are written to the spreadsheet's Category column as they stand. */
export const CATEGORIES = [
  'Groceries',
  'Eating out',
  'Transport',
  'Shopping',
  'Home',
  'Bills',
  'Health',
  'Leisure',
  'Travel',
  'Office',
  'Other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const DEFAULT_CATEGORY: Category = 'Other';

type Keywords = Partial<Record<Category, string>>;

/**
 * Kinds of business and large chains, in lower case without accents. A trailing `*` matches any
 * word ending, and `+` joins the words of a phrase. Earlier categories win.
 */
export const MERCHANT_KEYWORDS: Keywords = {
  'Eating out': `cafe* caffe coffee espresso roaster* restaura* ristorante bistro* brasserie trattoria diner
    grill* kitchen pizz* burger* sushi ramen noodle* taco* taqueria kebab bar pub tavern bakery
    backerei boulangerie padaria panaderia deli eatery canteen starbucks mcdonald* kfc subway dunkin
    chipotle dominos nandos pret greggs doordash grubhub deliveroo uber+eats swiggy zomato talabat
    ifood кафе ресторан مطعم مقهى رستوران 카페 커피 식당 분식 치킨 스타벅스 배달 ร้านอาหาร`,
  Groceries: `grocer* supermar* supermerc* hypermar* market mart mercado marche foods produce butcher* kirana
    aldi lidl tesco sainsbury* asda waitrose kroger safeway publix costco walmart trader+joes rewe
    edeka kaufland netto penny spar carrefour auchan leclerc mercadona lulu shoprite naivas dmart
    bigbasket blinkit zepto instacart eleven пятерочка магнит продукты بقالة 마트 편의점 슈퍼`,
  Transport: `uber lyft bolt careem grab ola rapido taxi* cab metro transit rail* train* bus parking toll* fuel
    petrol* gasolin* tankstelle posto shell chevron exxon bp esso aral adnoc tfl mta sncf bahn azs
    такси азс 택시 주유 교통`,
  Travel: `hotel* hostel motel inn resort airbnb booking expedia agoda airline* airways airport flight*
    lufthansa ryanair easyjet emirates marriott hilton hertz avis irctc отель فندق 호텔 항공`,
  Health: `pharma* farmacia apothe* chemist drug* clinic* hospital dental dentist doctor medic* optic* optik*
    physio* gym fitness cvs walgreens boots аптека صيدلية داروخانه 약국 병원 의원`,
  Bills: `electric* energy power water utilit* telecom* broadband internet wireless insurance vodafone verizon
    comcast airtel jio safaricom etisalat telekom airtime жкх мтс 통신 보험`,
  Home: `hardware ikea furniture garden* lumber plumb* rent home+depot lowes baumarkt hornbach obi bauhaus
    leroy laundry cleaners`,
  Leisure: `cinema* theat* museum concert* ticket* netflix spotify disney hulu youtube steam* playstation xbox
    nintendo bowling books bookshop bookstore кино 영화 서점`,
  Office: `office stationer* staples print* workspace cowork* wework fedex ups usps dhl postage adobe microsoft
    github zoom slack notion dropbox aws hosting software`,
  Shopping: `amazon amzn ebay etsy target flipkart myntra noon jumia aliexpress temu shein zara uniqlo nike
    adidas decathlon apple best+buy boutique fashion clothing apparel shoes electronics mall outlet
    ozon wildberries 쿠팡 백화점`,
};

export const ITEM_KEYWORDS: Keywords = {
  'Eating out': `latte cappuccino espresso americano flat+white sandwich burger* pizza fries salad soup
    croissant cocktail entree dessert meal combo`,
  Groceries: `milk bread eggs butter cheese yog* banana* apples tomato* onion* potato* rice flour sugar
    cereal milch brot leche lait leite`,
  Transport: `unleaded diesel petrol gasoline fuel fare parking`,
  Travel: `room nights lodging baggage flight`,
  Health: `ibuprofen paracetamol aspirin vitamin* prescription bandage*`,
  Home: `paint screws nails lumber drill bulb* detergent`,
  Office: `toner ink paper envelopes stamps desk notebook*`,
  Shopping: `shirt* jeans dress shoes socks jacket`,
};
