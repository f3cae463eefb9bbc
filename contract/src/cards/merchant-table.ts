import type { Category } from './categories';

/** Keywords by category, separated by commas and written as `categoryOf` cleans a name. */
export type KeywordTable = Partial<Record<Category, string>>;

/** Chains and services. These outrank trade words: `스타벅스 서울대병원점` is a café. */
export const BRANDS: KeywordTable = {
  dining: `맥도날드, MCDONALDS, MCDONALD'S, 버거킹, 비케이알, 롯데리아, 롯데지알에스, 롯데GRS, 맘스터치, KFC, 케이에프씨,
    서브웨이, 써브웨이, SUBWAY, 교촌, BBQ, 비비큐, BHC, 비에이치씨, 굽네, 네네, 처갓집, 페리카나, 푸라닭, 지코바,
    호식이, 자담, 도미노, 파파존스, 김밥천국, 김가네, 고봉민, 본죽, 죽이야기, 한솥, 아웃백, 빕스, 애슐리, 쿠우쿠우,
    홍콩반점, 새마을식당, 엽기떡볶이, 두끼, 이삭토스트, 에그드랍, 노브랜드버거, 쉐이크쉑, 파이브가이즈, 파파이스,
    타코벨, 명륜진사, 하남돼지, 샐러디, 채선당, 등촌, 원할머니, 놀부, 봉구스, 미소야, 미정국수, 역전할머니, 투다리,
    생활맥주, 매드포갈릭, 롤링파스타, 유가네, 탕화쿵푸, 아워홈, 웰스토리, 프레시웨이, 푸드빌, 그린푸드`,
  cafe: `스타벅스, STARBUCKS, 에스씨케이컴퍼니, 투썸, 이디야, EDIYA, 메가커피, 메가MGC, 메가엠지씨, 컴포즈, 빽다방,
    폴바셋, 엠즈씨드, 할리스, 커피빈, 파스쿠찌, 엔제리너스, 탐앤탐스, 블루보틀, 테라로사, 더벤티, 매머드, 바나프레소,
    텐퍼센트, 하삼동, 감성커피, 우지커피, 아티제, 팀홀튼, 공차, 팔공티, 아마스빈, 오설록, 쥬씨, 스무디킹, 설빙,
    요아정, 파리바게뜨, 파리바게트, 파리크라상, 뚜레쥬르, 던킨, 크리스피크림, 노티드, 배스킨라빈스, 베스킨라빈스,
    비알코리아, 나뚜루, 성심당, 삼송빵집, 와플대학`,
  delivery: `배달의민족, 배민, 우아한형제들, 요기요, 위대한상상, 쿠팡이츠, 땡겨요, 배달특급, 먹깨비, UBER EATS`,
  groceries: `이마트, EMART, 홈플러스, 롯데마트, 롯데슈퍼, 롯데프레시, 코스트코, COSTCO, 트레이더스, 하나로마트,
    하나로클럽, 농협유통, 노브랜드, 에브리데이, GS더프레시, 지에스더프레시, GS THE FRESH, GS수퍼, 킴스클럽, 컬리,
    오아시스마켓, 한살림, 초록마을, 자연드림, 정육각, 쿠팡프레시`,
  convenience: `GS25, 지에스25, 지에스GS25, 지에스리테일, GS리테일, CU, 씨유, 비지에프, BGF, 세븐일레븐, 코리아세븐,
    7-ELEVEN, 이마트24, EMART24, 미니스톱, 스토리웨이, 코레일유통, 씨스페이스, LAWSON, FAMILYMART`,
  shopping: `쿠팡, COUPANG, 11번가, 십일번가, G마켓, 지마켓, GMARKET, 옥션, SSG, 에스에스지, 롯데온, 롯데몰, 롯데월드몰,
    네이버쇼핑, 스마트스토어, 무신사, 29CM, 지그재그, 카카오스타일, 에이블리, 브랜디, W컨셉, 더블유컨셉, KREAM,
    아이디어스, 텐바이텐, 오늘의집, 버킷플레이스, 번개장터, 당근마켓, 당근페이, 올리브영, 시코르, 아리따움, 이니스프리, 러쉬, 다이소,
    아트박스, 핫트랙스, 모던하우스, 이케아, IKEA, 한샘, 유니클로, UNIQLO, 에프알엘코리아, 무인양품, MUJI, 자라, ZARA,
    에이치앤엠, H&M, 스파오, 탑텐, 에잇세컨즈, 지오다노, 나이키, NIKE, 아디다스, 뉴발란스, ABC마트, 에이비씨마트,
    데카트론, 하이마트, 전자랜드, 삼성전자, 삼성스토어, 엘지전자, LG전자, 베스트샵, 애플코리아, APPLE STORE, 프리스비,
    신세계, 스타필드, 더현대, 갤러리아, AK플라자, 에이케이플라자, 뉴코아, 이랜드리테일, 아이파크몰, 타임스퀘어, IFC몰,
    GS SHOP, CJ온스타일, 카카오선물하기, 선물하기, 카카오프렌즈, 알리익스프레스, ALIEXPRESS, AMAZON, AMZN, 테무, TEMU,
    SHEIN, EBAY, IHERB, TAOBAO, DONQUIJOTE`,
  transport: `티머니, TMONEY, 캐시비, 이동의즐거움, 한국스마트카드, 스마트카드, 마이비, 기후동행, 카카오T, 카카오모빌리티,
    우티, UBER, GRAB, 타다, 아이엠택시, 티맵, 코레일, 한국철도, 공항철도, KTX, SRT, 케이티엑스, 에스알, 코버스, 쏘카,
    그린카, 따릉이, 서울자전거, 지쿠, 씽씽, 킥고잉, 하이패스, 도로공사, 교통공사, 하이파킹, 아이파킹, 파킹클라우드,
    블루핸즈, 오토큐, 스피드메이트`,
  fuel: `GS칼텍스, 지에스칼텍스, SK에너지, 에스케이에너지, SK엔크린, SK가스, S-OIL, 에쓰오일, 에스오일, 오일뱅크, 차지비,
    채비, 에버온, 슈퍼차저`,
  bills: `SKT, SK텔레콤, 에스케이텔레콤, SK브로드밴드, 에스케이브로드, SK텔링크, 세븐모바일, KT, 케이티, LGU+, LG U+,
    유플러스, 헬로모바일, 헬로비전, 엠모바일, 스카이라이프, 딜라이브, 한국전력, 예스코, 삼천리, 귀뚜라미에너지,
    아파트아이, 코웨이, SK매직, 청호나이스, 삼성화재, 현대해상, 메리츠화재, 삼성생명, 한화생명, 교보생명, 국민연금,
    건강보험, 위택스, 이택스`,
  leisure: `CGV, 씨지브이, 롯데시네마, 롯데컬처웍스, 메가박스, 넷플릭스, NETFLIX, 유튜브, YOUTUBE, YOUTUBEPREMIUM, 티빙,
    TVING, 웨이브, WAVVE, 왓챠, 라프텔, 디즈니, DISNEY, DISNEYPLUS, 쿠팡플레이, 멜론, 지니뮤직, 벅스뮤직, 스포티파이, SPOTIFY,
    APPLE.COM, ITUNES, 구글플레이, 구글페이먼트, GOOGLE PLAY, 원스토어, STEAM, STEAMGAMES, STEAMPOWERED, PLAYSTATION,
    NINTENDO, 닌텐도, 넥슨, 넷마블, 엔씨소프트, 라이엇, 블리자드, TWITCH, 인터파크티켓, 티켓링크, 에버랜드, 롯데월드,
    서울랜드, 네이버웹툰, 카카오페이지, 카카오엔터, 리디, 밀리의서재, 골프존, 스포애니, 인생네컷, 포토이즘, 동행복권`,
  education: `교보문고, 영풍문고, 예스24, 예스이십사, YES24, 알라딘, 메가스터디, 해커스, 파고다, YBM, 와이비엠, 토익,
    에듀윌, 이투스, 대성마이맥, 시원스쿨, 야나두, 인프런, 인프랩, 패스트캠퍼스, 클래스101, UDEMY, COURSERA, DUOLINGO,
    구몬, 눈높이, 웅진씽크빅, 작심, 산업인력공단`,
  travel: `대한항공, KOREAN AIR, 아시아나, 진에어, 티웨이, 에어부산, 에어서울, 에어프레미아, 야놀자, 놀유니버스, 여기어때,
    아고다, AGODA, 에어비앤비, AIRBNB, BOOKING.COM, 부킹닷컴, EXPEDIA, 익스피디아, HOTELS.COM, 트립닷컴, TRIP.COM, 클룩,
    KLOOK, 하나투어, 모두투어, 노랑풍선, 마이리얼트립, 신라스테이, 메리어트, MARRIOTT, HILTON, HYATT`,
  // Listed so that it is not taken for 케이티.
  other: `케이티앤지`,
};

/** Words that name a trade, for independent shops. A shop's name ends with what it is. */
export const TRADES: KeywordTable = {
  dining: `식당, 반점, 분식, 김밥, 국밥, 순대, 순댓국, 해장국, 설렁탕, 감자탕, 곰탕, 삼계탕, 추어탕, 매운탕, 육개장, 찌개,
    전골, 찜닭, 아구찜, 해물, 국수, 냉면, 밀면, 면옥, 제면, 수제비, 만두, 갈비, 삼겹, 돼지, 한돈, 한우, 고기, 고깃집, 숯불,
    화로, 연탄, 구이, 정육식당, 곱창, 막창, 대창, 족발, 보쌈, 치킨, 통닭, 닭발, 닭강정, 닭한마리, 닭집, 훈제오리, 꼬치,
    피자, 버거, 핫도그, 토스트, 샌드위치, 샐러드, 포케, 타코, 케밥, 돈까스, 돈가스, 돈카츠, 카츠, 초밥, 스시, 횟집,
    회센터, 참치, 수산, 장어, 낙지, 쭈꾸미, 주꾸미, 게장, 코다리, 라멘, 라면, 우동, 소바, 텐동, 덮밥, 규동, 카레, 커리,
    오마카세, 야끼, 마라, 훠궈, 양꼬치, 짬뽕, 짜장, 중화, 중식, 한식, 일식, 양식, 한정식, 샤브, 쌀국수, 사이공, 떡볶이,
    어묵, 오뎅, 튀김, 파스타, 스테이크, 바베큐, 그릴, 백반, 밥상, 밥집, 집밥, 쌈밥, 비빔밥, 솥밥, 보리밥, 순두부, 두부,
    청국장, 도시락, 뷔페, 가든, 맛집, 요리, 키친, 다이닝, 비스트로, 푸드, 에프앤비, F&B, 휴게소, 포차, 포장마차, 호프,
    맥주, 비어, 와인바, 주점, 주막, 술집, 전집, 이자카야, 레스토랑, RESTAURANT, KITCHEN, GRILL, BISTRO, BURGER, PIZZA,
    CHICKEN, RAMEN, SUSHI, PUB`,
  cafe: `카페, 까페, 커피, 로스터, 로스팅, 에스프레소, 다방, 찻집, 티하우스, 베이커리, 베이크, 베이글, 브레드, 제과, 제빵,
    과자점, 빵, 디저트, 케이크, 도넛, 와플, 마카롱, 쿠키, 젤라또, 아이스크림, 빙수, 요거트, 주스, 탕후루, 꽈배기, 호두과자,
    떡집, CAFE, CAFFE, COFFEE, BAKERY`,
  groceries: `마트, 슈퍼, 수퍼, 정육, 축산, 청과, 과일, 야채, 채소, 농산, 농수산, 건어물, 반찬, 식자재, 식품, 로컬푸드, 생협,
    쌀집, 방앗간, MART, SUPERMARKET`,
  convenience: `편의점, 매점, 자판기`,
  shopping: `백화점, 아울렛, 아웃렛, 면세점, 쇼핑, 스토어, 의류, 패션, 화장품, 코스메틱, 문구, 문방구, 가구, 꽃집, 플라워, 철물,
    잡화, 주얼리, DUTY FREE`,
  transport: `택시, 버스, 고속, 터미널, 지하철, 메트로, 교통, 운수, 여객, 주차, 파킹, 통행료, 톨게이트, 대리운전, 세차, 카센터,
    타이어, TAXI`,
  fuel: `주유, 충전소, 석유, 오일, LPG, 전기차충전`,
  bills: `통신요금, 휴대폰요금, 알뜰폰, 도시가스, 가스요금, 전기요금, 전기료, 수도요금, 상수도, 상하수도, 관리비, 월세, 보험,
    손보, 렌탈, 국세, 지방세, 자동차세, 재산세`,
  leisure: `시네마, 극장, 영화, 공연, 티켓, 아트센터, 미술관, 박물관, 아쿠아리움, 노래방, 노래연습장, 코인노래, PC방, 피시방,
    피씨방, PC카페, 만화카페, 보드게임, 게임, 오락실, 방탈출, 키즈카페, 당구, 볼링, 골프, 야구, 테니스, 수영, 체육, 스포츠센터,
    헬스, 피트니스, 휘트니스, 크로스핏, 복싱, 필라테스, 요가, 클라이밍, 사우나, 찜질방, 온천, 워터파크, FITNESS, GYM`,
  travel: `항공, 호텔, 리조트, 콘도, 펜션, 모텔, 민박, 게스트하우스, 캠핑장, 글램핑, 여행, 투어, 렌터카, 렌트카, HOTEL, HOSTEL,
    RESORT, AIRLINES, AIRWAYS`,
  // Listed so that the 마트, 버스 or 고기 inside them is not taken for a trade.
  other: `스마트, 버스킹, 캔버스, 컨버스, 유니버스, 메타버스, 물고기`,
};

/** Trade words that outrank even a chain when they end the name: `신세계약국` is a pharmacy. */
export const PREMISES: KeywordTable = {
  health: `약국, 병원, 의원, 치과, 내과, 외과, 안과, 피부과, 소아과, 청소년과, 이비인후과, 산부인과, 비뇨기과, 의학과, 신경과,
    클리닉, 의료원, 의료재단, 보건소, 검진센터, 안경, 안경원, PHARMACY, CLINIC, HOSPITAL`,
  education: `학원, 교습소, 공부방, 독서실, 스터디카페, 스터디룸, 아카데미, 평생교육원, 태권도, 서점, 문고, 책방, 유치원, 어린이집`,
};

/** Payment gateways hide the shop. When nothing else is known, the purchase was made online. */
export const GATEWAYS: KeywordTable = {
  shopping: `네이버페이, 네이버파이낸셜, 카카오페이, 토스페이, 페이코, 스마일페이, 이니시스, KCP, 케이씨피, 사이버결제, 나이스페이,
    나이스정보통신, 한국정보통신, 다날, 모빌리언스, 헥토파이낸셜, 케이에스넷, PAYPAL`,
};

/** An issuer's 업종, or another app's category, where it is not already a trade word. */
export const SOURCE_TRADES: KeywordTable = {
  dining: `음식, 외식, 식비, 요식, 패스트푸드, 술`,
  cafe: `간식, 음료`,
  delivery: `배달`,
  groceries: `할인점, 식료품, 식음료품, 농축수산, 정육점`,
  shopping: `전자상거래, 온라인, 통신판매, 홈쇼핑, 의복, 가전, 신발, 뷰티`,
  transport: `철도, 자동차, 정비`,
  bills: `통신, 주거, 공과금, 세금, 공공요금`,
  leisure: `문화, 여가, 레저, 취미, 스포츠`,
  health: `의료, 건강, 한방`,
  education: `교육, 학습, 서적, 도서, 학교`,
  travel: `숙박, 관광`,
};
