// Model-written corrections to GeoNames. City ids derive from the displayed names, so a name in a
// released version must not change: add an alias instead.

/**
 * Entries are `displayed name=alias=alias`, joined by "|". An entry applies to the GeoNames record
 * that has any of its names. One that matches no record adds a city that GeoNames lacks.
 */
export const CITY_NAMES_BY_COUNTRY: Record<string, string> = {
  AE: 'Dubai=Doubaï|Abu Dhabi=Abou Dabi=Abou Dhabi',
  AF: 'Kabul=Kaboul',
  AO: 'Kuito=Cuito|Soyo=Soio|Moçâmedes=Namibe',
  AT: 'Vienna=Vienne=Wien',
  BD: 'Dhaka=Dacca|Chattogram=Chittagong',
  BE: 'Bruxelles=Brussels=Brussel|Antwerpen=Antwerp=Anvers|Gent=Ghent=Gand|Liège=Luik',
  BF: 'Ouagadougou=Ouaga|Bobo-Dioulasso=Bobo',
  BJ: 'Abomey-Calavi=Calavi',
  CD: 'Kinshasa=Kin',
  CG: 'Nkayi=Kayes',
  CH: 'Genève=Geneva=Genf|Basel=Bâle|Bern=Berne',
  CI: 'Yamoussoukro=Yakro|Grand-Bassam=Bassam|Ferkessédougou=Ferké|Soubré|Duékoué',
  CM: 'Ebolowa|Buea|Limbé|Edéa',
  CN: 'Beijing=Pékin=Peking|Guangzhou=Canton',
  CU: 'La Habana=Havana=La Havane',
  CY: 'Nicosia=Nicosie',
  CZ: 'Prague=Praha',
  DE: 'Munich=München|Köln=Cologne|Hamburg=Hambourg|Frankfurt=Frankfurt am Main=Francfort',
  DJ: 'Djibouti=Djibouti City=Djibouti-ville',
  DK: 'Copenhagen=Copenhague=København',
  DO: 'Santo Domingo=Saint-Domingue',
  DZ: 'Alger=Algiers|Oran=Wahran|Béjaïa=Bougie|Boumerdès=Boumerdas|Taher=District of Taher',
  EG: `Cairo=Le Caire=Caire=القاهرة|Alexandria=Alexandrie=الإسكندرية|Giza=Gizeh=الجيزة|
    Mansoura=Al Manşūrah|El Mahalla El Kubra=Al Maḩallah al Kubrá|Tanta|Asyut=Assiout|
    Faiyum=Al Fayyūm=Fayoum|Luxor=Louxor|Aswan=Assouan|6th of October=Madīnat Sittah Uktūbar|
    Minya=Al Minyā|Beni Suef=Banī Suwayf|Shibin El Kom=Shibīn al Kawm|Qena=Qinā|
    10th of Ramadan=Al ‘Āshir min Ramaḑān|Damietta=Damiette|Kafr El Dawwar=Kafr ad Dawwār`,
  EH: 'Laâyoune=El Aaiún|Dakhla=Ad Dakhla',
  ES: 'Barcelona=Barcelone|Sevilla=Seville|Valencia=Valence|Zaragoza=Saragosse',
  ET: "Addis Ababa=Addis-Abeba=Addis|Mekelle=Mek'ele|Adama=Nazrēt|Hawassa=Awasa|Dessie=Desē|Shashamane=Shashemenē",
  FR: 'Marseille=Marseilles|Lyon=Lyons',
  GB: 'London=Londres|Edinburgh=Édimbourg',
  GH: 'Sekondi-Takoradi=Takoradi=Sekondi|Obuasi=Obuase',
  GM: 'Serekunda=Serrekunda',
  GN: 'Nzérékoré|Guéckédou=Guékédou',
  GR: 'Athens=Athènes|Thessaloniki=Thessalonique',
  IL: 'Jerusalem|Tel Aviv=Tel Aviv-Yafo',
  IN: 'Mumbai=Bombay|Delhi=New Delhi|Bengaluru=Bangalore|Kolkata=Calcutta|Chennai=Madras',
  IQ: 'Baghdad=Bagdad|Basra=Basrah=Bassorah|Mosul=Mossoul',
  IR: 'Tehran=Téhéran|Isfahan=Ispahan',
  IT: 'Rome=Roma|Milan=Milano|Naples=Napoli|Turin=Torino|Genoa=Genova=Gênes|Palermo=Palerme',
  KW: 'Kuwait City=Koweït',
  LB: 'Beirut=Beyrouth',
  LY: 'Tripoli=طرابلس|Misrata=Mişrātah|Sabha=Sebha',
  MA: `Casablanca=Casa=الدار البيضاء|Rabat=الرباط|Fès=Fez=فاس|Salé|Marrakech=Marrakesh=مراكش|
    Tanger=Tangier=Tangiers=طنجة|Oujda=Oujda-Angad|El Jadida=El Jadid|Kénitra|
    Fquih Ben Salah=Al Fqih Ben Çalah|Ouarzazate=Ouarzazat|Sidi Kacem=Sidi Qacem`,
  MG: 'Antananarivo=Tananarive=Tana|Toamasina=Tamatave|Mahajanga=Majunga|Toliara=Tuléar|Antsiranana=Diego-Suarez',
  ML: 'Tombouctou=Timbuktu',
  MM: 'Yangon=Rangoon=Rangoun',
  MX: 'Ciudad de México=Mexico City=Mexico=CDMX',
  NG: 'Port Harcourt=PH|Benin City=Benin|Ikorodu=Ebute Ikorodu|Ile-Ife=Ife|Osogbo=Oshogbo|Ogbomoso=Ogbomosho|Ilesa=Ilesha|Sagamu=Shagamu|Asaba|Awka|Yola|Lokoja|Yenagoa|Nnewi',
  NL: 'The Hague=La Haye=Den Haag',
  OM: 'Muscat=Mascate',
  PH: 'Manila=Manille',
  PL: 'Warsaw=Varsovie=Warszawa|Kraków=Cracovie=Cracow',
  PT: 'Lisboa=Lisbon=Lisbonne',
  RO: 'Bucharest=Bucarest=București',
  RU: 'Moscow=Moscou=Москва|Saint Petersburg=Saint-Pétersbourg',
  RW: 'Huye=Butare|Rubavu=Gisenyi|Musanze=Ruhengeri|Muhanga=Gitarama|Rusizi=Cyangugu',
  SA: 'Riyadh=Riyad|Jeddah=Djeddah|Mecca=Makkah=La Mecque|Medina=Madinah=Médine',
  SD: 'Khartoum=الخرطوم|Port Sudan=Port-Soudan',
  SG: 'Singapore=Singapour',
  SN: 'Touba|Mbour|Rufisque|Diourbel|Mbacké=Mbaké|Tivaouane|Fatick|Dahra=Dara=Ndibène Dahra',
  SO: 'Mogadishu=Mogadiscio=Muqdisho|Hargeisa=Hargeysa',
  SS: 'Juba=Djouba',
  SY: 'Damascus=Damas|Aleppo=Alep',
  TG: 'Kara=Lama-Kara',
  TN: 'Tunis=تونس|Sfax=صفاقس|Sousse=سوسة|Bizerte=Bizerta|La Marsa=Al Marsá|Nabeul',
  TZ: 'Dar es Salaam=Dar=Dar es Salam|Zanzibar=Zanzibar City',
  UA: 'Kyiv=Kiev|Odesa=Odessa',
  US: 'New York=New York City=NYC|Philadelphia=Philadelphie',
  VN: 'Ho Chi Minh City=Hô Chi Minh-Ville=Saigon',
  ZA: `Johannesburg=Joburg=Jozi|Cape Town=Le Cap|Gqeberha=Port Elizabeth|Pretoria=Tshwane|
    Mbombela=Nelspruit|Kariega=Uitenhage|Polokwane=Pietersburg`,
};

/** Districts and duplicates that GeoNames lists as cities and the distance rule does not remove. */
export const EXCLUDED_NAMES_BY_COUNTRY: Record<string, string> = {
  CI: 'Abobo|Marcory',
  EG: 'Ḩalwān|New Cairo',
  GH: 'Atsiaman|Medina Estates|Japekrom',
  GN: 'Camayenne',
  NG: 'Lekki|Ikeja',
  SN: 'Pikine|Thiès Nones|Tiébo|Pourham|N’diareme limamoulaye',
  TN: 'Douane',
  US: 'Brooklyn|Queens|Manhattan|The Bronx',
  ZA: 'Soweto|Randburg|Roodepoort',
};

/** Approximate populations of records for which GeoNames gives the whole region's, by `code/name`. */
export const CORRECTED_POPULATIONS: Record<string, number> = {
  "AO/N'dalatando": 160_000,
  'DZ/Boumerdas': 42_000,
  'DZ/Tébessa': 195_000,
  'KE/Kakamega': 107_000,
  'MA/Al Hoceïma': 57_000,
};
