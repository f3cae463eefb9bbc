import type { Category } from './categories';

/** Keywords by category, separated by commas and written as `categoryOf` cleans a name. */
export type KeywordTable = Partial<Record<Category, string>>;

/** Chains and services. These outrank trade words: `스타벅스 서울대병원점` is a café. */
export const BRANDS: KeywordTable = {
  dining: `맥도날드, MCDONALDS, MCDONALD'S, 버거킹, 비케이알, 롯데리아, 맘스터치, KFC, 서브웨이, 써브웨이,
    SUBWAY, 교촌, BBQ, BHC, 굽네, 도미노, 파파존스, 김밥천국, 본죽, 한솥, 아웃백, 빕스, 애슐리, 홍콩반점,
    새마을식당, 엽기떡볶이, 이삭토스트, 노브랜드버거, 명륜진사, 샐러디`,
  cafe: `스타벅스, STARBUCKS, 에스씨케이컴퍼니, 투썸, 이디야, 메가커피, 메가MGC, 메가엠지씨, 컴포즈, 빽다방,
    폴바셋, 할리스, 커피빈, 파스쿠찌, 엔제리너스, 탐앤탐스, 블루보틀, 공차, 설빙, 파리바게뜨, 파리바게트,
    파리크라상, 뚜레쥬르, 던킨, 배스킨라빈스, 베스킨라빈스, 성심당`,
  delivery: `배달의민족, 배민, 우아한형제들, 요기요, 위대한상상, 쿠팡이츠, 땡겨요, UBER EATS`,
  groceries: `이마트, 홈플러스, 롯데마트, 롯데슈퍼, 코스트코, COSTCO, 트레이더스, 하나로마트, 노브랜드,
    GS더프레시, GS수퍼, 컬리, 오아시스마켓, 한살림, 초록마을`,
  convenience: `GS25, 지에스25, CU, 씨유, 세븐일레븐, 코리아세븐, 7-ELEVEN, 이마트24, 미니스톱, LAWSON,
    FAMILYMART`,
  shopping: `쿠팡, COUPANG, 11번가, 십일번가, G마켓, 지마켓, 옥션, SSG, 에스에스지, 롯데온, 네이버쇼핑, 스마트스토어,
    무신사, 29CM, 지그재그, 에이블리, 오늘의집, 올리브영, 다이소, 이케아, 유니클로, 에프알엘코리아, 무인양품,
    자라, 나이키, 하이마트, 신세계, 스타필드, 카카오선물하기, 알리익스프레스, ALIEXPRESS, AMAZON, 테무, TEMU,
    IHERB`,
  transport: `티머니, 캐시비, 이동의즐거움, 카카오T, 카카오모빌리티, 우티, UBER, 코레일, 한국철도, KTX, SRT,
    케이티엑스, 에스알, 쏘카, 그린카, 따릉이, 하이패스, 도로공사, 교통공사`,
  fuel: `GS칼텍스, 지에스칼텍스, SK에너지, SK엔크린, S-OIL, 에쓰오일, 에스오일, 오일뱅크, 차지비`,
  bills: `SKT, SK텔레콤, 에스케이텔레콤, SK브로드밴드, KT, 케이티, LGU+, LG U+, 유플러스, 헬로모바일, 한국전력,
    아파트아이, 코웨이`,
  leisure: `CGV, 씨지브이, 롯데시네마, 메가박스, 넷플릭스, NETFLIX, 유튜브, YOUTUBE, 티빙, 웨이브, 왓챠, 디즈니,
    DISNEY, 쿠팡플레이, 멜론, 지니뮤직, 스포티파이, SPOTIFY, APPLE.COM, 구글플레이, GOOGLE PLAY, STEAM,
    STEAMGAMES, 넥슨, 인터파크티켓, 에버랜드, 롯데월드, 네이버웹툰, 밀리의서재`,
  education: `교보문고, 영풍문고, 예스24, YES24, 알라딘, 메가스터디, 해커스, 인프런, 클래스101, 구몬, 눈높이`,
  travel: `대한항공, 아시아나, 진에어, 티웨이, 에어부산, 야놀자, 여기어때, 아고다, AGODA, 에어비앤비, AIRBNB,
    BOOKING.COM, 트립닷컴, TRIP.COM, 하나투어, 모두투어, 마이리얼트립`,
  // Listed so that it is not taken for 케이티.
  other: `케이티앤지`,
};

/** Words that name a trade, for independent shops. */
export const TRADES: KeywordTable = {
  dining: `식당, 반점, 분식, 김밥, 국밥, 순대, 해장국, 설렁탕, 감자탕, 곰탕, 삼계탕, 찌개, 국수, 냉면, 갈비, 삼겹,
    고깃집, 곱창, 족발, 보쌈, 치킨, 통닭, 피자, 버거, 돈까스, 돈가스, 초밥, 스시, 횟집, 라멘, 우동, 마라탕, 떡볶이,
    파스타, 백반, 밥상, 도시락, 포차, 호프, 주점, 이자카야, 레스토랑, RESTAURANT, RAMEN, SUSHI`,
  cafe: `카페, 까페, 커피, 로스터, 베이커리, 제과, 빵집, 디저트, CAFE, COFFEE`,
  groceries: `마트, 슈퍼, 수퍼, 정육, 축산, 청과, 반찬, 식자재`,
  convenience: `편의점`,
  shopping: `백화점, 아울렛, 면세점, 쇼핑`,
  transport: `택시, 버스, 지하철, 교통, 운수, 주차, 대리운전, TAXI`,
  fuel: `주유소, 충전소, 석유`,
  bills: `통신요금, 알뜰폰, 도시가스, 전기요금, 수도요금, 상수도, 관리비, 보험`,
  leisure: `시네마, 극장, 노래방, 노래연습장, PC방, 피시방, 볼링, 골프, 헬스, 피트니스, 휘트니스, 필라테스, 요가,
    클라이밍`,
  travel: `항공, 호텔, 리조트, 펜션, 모텔, 게스트하우스, 여행사, 렌터카, HOTEL, AIRLINES`,
  // Listed so that the 마트 inside it is not taken for a supermarket.
  other: `스마트`,
};

/** Trade words that outrank even a chain when they end the name: `신세계약국` is a pharmacy. */
export const PREMISES: KeywordTable = {
  health: `약국, 병원, 의원, 치과, 내과, 외과, 안과, 피부과, 소아과, 이비인후과, 산부인과, 의료원, 안경, PHARMACY`,
  education: `학원, 교습소, 독서실, 스터디카페, 서점, 문고, 유치원, 어린이집`,
};

/** Payment gateways hide the shop. When nothing else is known, the purchase was made online. */
export const GATEWAYS: KeywordTable = {
  shopping: `네이버페이, 네이버파이낸셜, 카카오페이, 토스페이, 페이코, 이니시스, KCP, 나이스페이, 다날, PAYPAL`,
};
