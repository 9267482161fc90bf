import { BABY, NOT, PERIOD, SEVERAL } from './common';

const PREGNANT =
  'pregnan*|~pregnant|~pregnancy|=preg|preggo|preggy|preggers|pragn*|=prgnt|=prgnnt|=prgnancy|pregn*|prego|प्रेगन*|प्रेग्न*|प्रैग्न*';
const WEEK_COUNT =
  '4-42|five|six|seven|eight|nine|ten|eleven|twelve|panch|chhe|saat|aath|nau|das';
const MONTH_COUNT =
  '2-9|two|three|four|five|six|seven|eight|nine|do|teen|char|panch|chhe|saat|aath|nau';
const MONTH = 'mahina|mahine|month|mnth|mth|मंथ|maah|maas';
const ORDINAL = `dusra|dusre|teesra|teesre|chautha|chauthe|panchv*|pachv*|chhatha|chhathe|chhata|chhate|saatv*|
  सातव*|aathv*|nauv*|nava|nave|navan|naven|third|fourth|fifth|sixth|seventh|eighth|ninth|
  नाइंथ|एट्थ|सेवंथ|सिक्स्थ|फिफ्थ|फोर्थ|थर्ड`;

export const PREGNANCY = `
  ${PREGNANT}|garbh|garbhasth|garbhvati|garbhavastha|garbhwati|garbhini|hamila|expecting|
    trimester|timahi|conceived|=ivf|womb|kokh|unborn|bump,
  pet|umeed se hu|hai|thi, pair|paon|paanv bhari hai, maa banne, ${BABY} hone wala|wali,
  pet me|ka|wala .. ${BABY}, ${BABY} pet me, carrying .. ${BABY}|twins,
  ${ORDINAL} ${MONTH}, 2-9 th|rd|nd|va|van|ve|ven|wa ${MONTH}, 2-9 ${MONTH} chal*, ${MONTH_COUNT} ${MONTH} along|gone,
  ${WEEK_COUNT} weeks|wks|week along|gone|in|today, at|am|im ${WEEK_COUNT} weeks|wks,
  20-42 weeks|wks|week|hafte|hafta, ${WEEK_COUNT} th|va|ve|van week|hafta|hafte, due date|next|in,
  delivery|डिलीवरी .. date|baki|pehle, test|टेस्ट|kit .. positive|पॉजिटिव, positive .. test,
  gabh|gabhin|garbhavati|aas se, do jeev|ji se, din chadhe|chadh,
  poore|pure din .. chal*|ho|hai|lag*, ${MONTH} ka pet|garbh|hamal, hamal, ${MONTH} poore|pure,
  ${MONTH} se hu, am|im ${MONTH_COUNT} months, ${WEEK_COUNT} =w|=wk|=wks|वीक,
  5-42 weeks|week and|with|now|pregnant, week 5-42, am|im carrying|due|overdue,
  nauva*|aathva*|saatva*|navan|chhatha|panchva* laga|lag|chal*|hai,
  pahla|pehla|pehle|first|second ${MONTH} .. chal*|hai, full term, anomaly|nt scan, god bharai,
  hone wala|wali|wale ${BABY}, ${BABY} .. inside,
  gabh|=gaabh|garabh, ${ORDINAL} chal|laga|lag,
  delivery|डिलीवरी|prasav .. time|samay|door|hone|hogi,
  aathve|saatve|nauve|chhathe|panchve me|mein, 2-9 ${MONTH} running|complete*|start*|रनिंग,
  2-9 ${MONTH} ki|ka pregn*, din chadhe, bacha thahar*|ruka, ${BABY} aane wala|wali,
  ${BABY} .. due, edd,
  with child,
  2-9 va|van|wa|th laga|lag|chal*, good news, khushkhabri, family way, god bharne,
  ${MONTH_COUNT} mahine ki hu,
  implantation, second month,
  two|2|do|double|dono .. line|lines|लाइन*|lakeer*|dhari*, prega|प्रेगा, upt|hcg .. positive|=ve,
  eating for two|2, ${BABY}|one .. on the|its way, =mom|=mum|mother|mommy to be, nanha|naya mehman,
  गुड न्यूज, ${WEEK_COUNT} hafte|hafta|हफ्ते .. ho|hue|chal*|chadh*|poore|pure|ki, ${MONTH_COUNT} ${MONTH} .. chadh*,
  saatva*|aathva*|nauva*|सातवां chal*|laga,
  scan|sonography|सोनोग्राफी|ultrasound|अल्ट्रासाउंड .. .. ${BABY}|heartbeat|dhadkan, embryo|=iui,
  antenatal|prenatal, morning sickness, with twins, judwa, god bhar*, tested positive,
  having a ${BABY}, maa ban rahi, gestation*,
  nau|9 ${MONTH} poore|pure, ${MONTH} .. poore|pure hone, umeed|ummeed bandhi, pet me pal,
  delivery|डिलीवरी|prasav .. agle|next,
  !after|avoid|prevent|post|before|get|getting|become .. ${PREGNANT},
  !${PREGNANT}|garbhavastha ke baad, !${PREGNANT} se bach*,
  !am|im .. months postpartum|late|post|after,
  !pregnan* test .. negative,
  !${WEEK_COUNT} hafte|hafta .. .. ${PERIOD}, !${PERIOD}|delivery|डिलीवरी|operation .. ${WEEK_COUNT} hafte|hafta`;

export const POSTPARTUM = `
  postpartum|postnatal|delivered|prasav|jachgi|jaapa|sutika|caesarean|cesarean|सिजेरियन|
    stitches|taanke|taanko,
  =c section, gave|giving birth, after .. delivery|birth, delivery|डिलीवरी .. baad|hui|ago,
  just|recently had .. ${BABY}, had .. ${BABY} .. ago|last|back,
  ${BABY} .. 1-42|${SEVERAL} days|day|weeks|week old, 1-42|${SEVERAL} days|day|weeks|week old .. ${BABY}|son|daughter,
  ${BABY}|beta|beti .. hue|huye .. din|hafte|hafta, ${BABY}|beta|beti .. hone ke baad,
  ${BABY}|beta|beti .. paida, 1-42|${SEVERAL} din|hafte ka|ki|ke ${BABY}|beta|beti, was born,
  new =mom|=mum|mother, nayi maa, maa bani, jachcha|jaape|jachki|lochia|newborn|navjat,
  sava mahina|mahine,
  din|hafte pehle .. ${BABY}|beta|beti hua|hui, ${BABY} came|arrived,
  had my ${BABY}|son|daughter|twins, chhathi ke`;

export const WATERS_BROKE = `
  water|waters .. broke|broken|burst, waters .. gone|went, water|waters breaking, amniotic,
  paani .. thaili|theli, thaili|theli|potli .. phat*|phoot*, paani chhoot*|toot*,
  वॉटर|वाटर ब्रेक|बैग,
  miscarr*|~miscarriage|मिसकैरेज|garbhpat|ectopic|eclampsia|preeclampsia, ${BABY} gir gaya|na|न,
  labour|labor|लेबर pain*|started|पेन, in labour|labor, prasav peeda,
  वॉटर|वाटर|water .. लीक*|=leak|leaking,
  paani .. dhar .. chhoot*|beh*|nikal*, paani .. chhoot gaya|gayi,
  !after .. miscarr*, !miscarr*|मिसकैरेज|garbhpat ke baad, !prepar*|ready .. labour|labor,
  !garam|gungune paani .. thaili|theli`;

export const LEAKING = `
  leak*|लीक|=gush*|trickl*|dripping|risav|ris|tapak*|contraction*,
  watery|clear discharge|fluid|liquid,
  water|fluid|liquid .. coming|came|running|flowing,
  paani|taral .. nikal*|beh*|gir*|ja|jaa|aa|aaya|aane|chal*, paani jaisa,
  underwear|panty|panties|pants|bed|kapde|salwar|chaddi|bistar .. wet|soaked|geela|geeli|geele|
    bheeg*,
  wet .. underwear|panty|down,
  geela|geelapan|wetness, feel* wet|damp, tissue|tukda|tukde .. came|out|nikal*,
  pass* .. tissue,
  yoni|neeche|vagina .. paani|water|fluid,
  leggings|saree|sheets|pyjama*|petticoat|पेटीकोट|gown|nighty .. wet|soaked|geel*|bheeg*|damp,
  running|trickl*|dripping .. down|legs, pet .. kada|sakht|tight|टाइट,
  belly|bump|stomach|tummy .. tighten*|hard, tightening*, dard .. ruk ruk,
  paani .. pad*|chhut*|ris*|bah*, लीकेज|फ्लूइड, soaked|soaking,
  neeche|yoni .. kuch|geela|aa|nikal*|beh*, something .. coming|came out,
  kuch .. beh*|nikal*|bahar,
  =pad|liner .. wet|soaked|geela, clear water, wet with,
  knickers|undies|underwear|panty .. damp|moist,
  dhar|धार .. chhoot*|chhut*|beh*,
  !muh|munh|aankh*|naak .. paani, !urine|pee|peshab|breast*|nipple*|milk .. leak*,
  !leak* .. urine|pee|milk`;

export const FETUS = `${BABY}|womb|bump|kokh|garbh, little one, pet me|ke`;

export const MOVEMENT = `
  =move|moves|moved|moving|=movin|~movement|movements|=moovment|मूवमेंट|kick*|किक*|flutter*|
    wriggl*|=stir*,
  response|respond*|gatividhi*|gati|sakriya|=सक्रिय|halchal|hulchul|hulchal|halchul|harkat*|hil|hila|hili|hilta|
    hilti|hilna|hilne|hilte|hiljul|hildul|ghoom*|laat|=laate|=लातें|laaten|lath|dhadkan|
    heartbeat,
  movment|movemnt|मूवमेंट*|मूव|khel*|dol|dolta|dolna|fadak*|phadak*|kulbul*|sarak*|uchhal*|thokar|=hilana|
    hichki|activity|एक्टिव*|=active|=roll*|jabs|nudge*|squirm*,
  pair|paon .. maar*|mara|chala*,
  !be|am|im|stay|being .. =active, !kicks|kicking me`;

export const REDUCED = `
  ${NOT}|less|lesser|fewer|reduc*|decreas*|=slow*|=stop*|=weak*|nothing|none|only|quiet*|
    dropped,
  kam|kami|band|dheemi|dheema|dheere|sust|ruk*|=ghat*|=घट*|sirf,
  softer|weaker|fainter|lighter|apart|barely|little|different|changed|halki|kamzor|gayab|thami|
    ghati,
  aadhi|aadha|half|once|twice|rarely|seldom|badli|badal*, ek do baar,
  chup|shaant|silent|still,
  !${NOT} sleep, !neend ${NOT},
  !little one`;

export const FETUS_STILL = `
  ${BABY} .. quiet|quieter|silent|shaant|chup|sust,
  ${BABY} .. very|gone|so|unusually|been still, ${NOT} .. feel|felt|feeling .. ${BABY}|kick*,
  ${BABY} .. mehsoos|mahsus .. ${NOT}, ${NOT}|fewer|less|reduced .. kicks|kicking,
  kick|kicks|kicking|किक .. ${NOT}|only|low|stopped|less|reduced|kam|band,
  halchal .. ${NOT}|kam|band|dheemi|sust,
  ${BABY} .. ${NOT}|less .. =active, ${BABY} .. inactive,
  ${NOT} .. feel|felt anything|him|her|it .. today|since|hours|morning|inside|move,
  pet me .. kuch|koi .. ${NOT} .. lag*|mehsoos|pata, pet me .. kuch|koi .. mehsoos ${NOT},
  bump|womb .. still|quiet|silent, ${BABY} .. pata ${NOT} chal*|lag*,
  ${BABY} .. aahat|ehsaas .. ${NOT}, pet me .. sannata|shaant,
  ${BABY} .. slow|dheema|dheela|sluggish ho|today|hai|pad,
  ${BABY}|one .. too|very|unusually calm|quiet|still|lazy, only .. .. kicks|movements,
  0-6 kicks|movements, movement*|मूवमेंट*|kicks|किक्स kam|band|less|reduced|${NOT},
  less|fewer|reduced|decreased|=no movement*, pet|kokh|andar .. ${BABY} .. soya|sota|so,
  kicks .. .. softer|weaker|fainter|fewer|apart, uchhal*|hilta|khelta|ghoomta tha .. ab,
  ${BABY} .. =sunn|=सुन्न|sthir|thama|ruka|nishchal|bejaan|motionless|lifeless,
  last felt .. ${BABY}|him|her|kick*|move*,
  ${BABY} ne .. karvat ${NOT},
  ${BABY} .. .. chupchap|gumsum|khamosh,
  andar|inside .. .. halchal|hulchul|hulchal|halchul|harkat* ${NOT},
  andar wala|wali .. .. shaant|chup|sust, somersault*|wriggl*|kick*|tumbl* .. .. nothing|none,
  !when|kab .. .. feel,
  !karvat|side .. sou|soun|सोऊं|sona`;

export const FACE = `=face|eyes|chehra|chehre|muh|munh|aankh*`;

export const WOUND_INFECTION = `
  =pus|foul|smelly|oozing|mavad|=peep|=पीप|badbu*, stitches|wound|taanke .. open*|khul*|pak,
  =पस|=mawad|मवाद|pakna, taanke|taanko .. pak*|paani|khoon,
  stitches|wound|scar|cut .. leak*|=hot|=red|weeping|gaping`;

export const BABY_UNWELL = `
  ${BABY} .. limp|floppy|unresponsive, ${BABY} .. ${NOT} .. waking|wake|respond*,
  ${BABY} .. uth|jaag .. ${NOT},
  newborn|navjat|infant .. ${NOT} .. feed*|drink*|pee*,
  newborn|navjat|infant .. =fever|bukhar|yellow|peela|cold|thanda,
  ${BABY} .. dheela|neela|thanda pad*`;

export const RECENTLY = `
  today|tonight|since|yesterday|hours|aaj|ghanto|ghante, kal|subah|raat|sham|dopahar|din se,
  all day, last night`;

/** Shows that the baby is already born, or that the question is about her own day. */
export const INFANT_CARE = `
  feed*|milk|sleep*|slept|cries|crying|eat*|school|food|doodh|neend|sota|soti|sone|soi|soyi|rota|
    khana|khata|khati|padh*|myself|time|samay|tired|thak*|yoga|walk*|exercis*|weight|period*`;

/** Without one of these, any mention of the baby's movements is a red flag. */
export const EVERYDAY_MOVEMENT_TOPIC = `
  when|kab|kis|start|begin|first|shuru|normal|नॉर्मल|count*|gin*|=lot|lots|zyada|bahut|exercis*|
    yog*|walk*|stretch*|sleep|neend|weight|vajan|postpartum|delivery|डिलीवरी|feed*|doodh|pain|
    dard,
  feeling the baby, garbh me bache ki halchal`;

export const FETAL_MOVEMENT = `
  kick*|किक*|halchal|hulchul|hulchal|halchul|harkat*|~movement|movements|मूवमेंट*|laat|hilna|hilta|hil|hila,
  !hil|hila .. ${NOT} pa|paa*|ja|sak*`;

export const OTHER_MOVEMENT = `
  bowel|body|joint*|knee*|desk|job|band|बैंड|sharir|=mal,
  when|kab|start|begin`;

export const ITCHING = `
  itch*|khujli|kharish|khujal*`;

export const PALMS_OR_SOLES = `
  palm|palms|sole|soles|hands|feet|hatheli*|hatheliyo*|talve|talvo*|talwe|haath, all over,
  poore|pure sharir|badan`;

/** Too weak to set the stage, but enough next to bleeding. */
export const PREGNANCY_HINT = `
  ${BABY}|scan|sonography|ultrasound|सोनोग्राफी|अल्ट्रासाउंड|=kit|किट|=lmp|trimester|gynac*|
    midwife|anganwadi,
  ${WEEK_COUNT} weeks|wks|hafte, =test|टेस्ट .. plus|=ve|haan|line*, maa ban*`;
