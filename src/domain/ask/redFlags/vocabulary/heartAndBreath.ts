import { NOT, VERY } from './common';

const HEART = 'heart|हार्ट|=hart|dil|hriday|hruday|kaleja|kaleje';
const BREATH =
  'saans|sanse|sansen|sanso|sanson|saas|swas|swans|sance|sanss|breath|breaths|breth|ब्रीदिंग|ब्रेथ|ब्रीथ|shwas|=sas|=sah|=saah';
const PRACTICE = `pranayam*|प्राणायाम|kapalbhati|kapalabhati|bhastrika|anulom|bhramari|ujjayi|sheetali|sheetkari|
  udgeeth|dirgha|rechak*|vritti|bhedan*|bhedi|shodhan*|shvasan|namaskar|meditat*|cobra|bridge|butterfly|
  titli|warrior|sukhasan*|tadasan*|balasan*|bhujang*|vrikshasan*|marjar*|konasan*|vajrasan*|
  parvatasan*|trikonasan*|virabhadr*|setu*|paschim*|pavanmukt*|shavasan*|savasan*|dhanurasan*|
  gomukh*|ustrasan*|matsyasan*`;
const BREATHE =
  'breath*|breth*|breeth*|=brithing|=braething|=brething|=berathe|ब्रीद|ब्रीथ';

export const CHEST = `
  chest|=chst|=chset|=chect|=chests|vaksh|chhati|seena|seene|=sene|=chati|=cest|chhatiya|chhatti|चेस्ट|=chesst|=cheast|=buk|hiya|breastbone|sternum,
  breast bone,
  !chest open*|stretch*|expan*|exercise*|workout, !open*|stretch*|expand*|lift* .. chest,
  !seena|chhati|seene|chest .. khol*|khul*|chaud*`;

/** Without one of these, any mention of the chest is a red flag. */
export const EVERYDAY_CHEST_TOPIC = `
  acid*|एसिडिटी|gas|गैस|heartburn|reflux|indigestion|meal*|eat*|food|spicy|dinner|lunch|khana|
    khane|khatti|dakar*|teekha|masal*|pitta|pitt|chai|jalan,
  yog*|asan*|aasan*|pose*|posture|stretch*|exercis*|एक्सरसाइज|vyayam|kasrat|pranayam*|muscle*|
    strength*|mazboot|belly|pet|diaphragm*|knees|ghutn*|chin|thodi|strap,
  hair|baal|acne|pimple*|daane|fat|size|milk|doodh|feed*|cough|mucus|balgam|kaph*|congest*|
    sardi|jukam,
  ${PRACTICE},
  breathe .. tummy|stomach`;

export const CHEST_OR_HEART = `
  ${CHEST},
  ${HEART}|ribcage|pasliyo*, upper body, behind|under|around|across .. ribs,
  left|baye|bayi|bai .. breast|stan|pasli*|ribs,
  between .. breasts, stano*|stan ke beech,
  on my ribs,
  !${HEART} rate|रेट|score|स्कोर|health|healthy|beat|gati, !${HEART} ke liye,
  !${HEART} ki sehat|dhadkan, !dil kar*|kr*, !for .. heart`;

export const PRESSURE = `
  pressure|=presure|=preshar|=pressur|=prssure|प्रेशर|tight*|टाइट*|heavy|heavi*|squeez*|crush*|
    =stab*|discomfort|uneas*|grip*|clench*|constrict*|cramp*|pinch*|pressing|pressed|elephant|
    =brick|stone|=rock|explod*|burst*|=vice|=vise|strange|weird|funny,
  weight|sitting|standing|band|belt|load on|around|across,
  jakad*|=jakar*|jakd*|dabav|dabao|dabaw|dab|daba|dabta|dabti|dabata|bhari|bharipan|bojh|
    patthar|kasav*|kasa|=kas|=कस|kasak|khichav|khinch*|ghutan|ghut|nichod*|bhinch*|mutthi|sui|
    suiya*|bechain*|ajeeb|ainthan|marod*|=phat*|=फट*|hook,
  vajan|wazan .. rakh*|lag*, koi|kuch .. baith*,
  wrung|wring*|twist*|=tearing|sinking|fullness|choking|jolt*|throb*|=ton|weight|lodged|हैवी*|
    जकड़न|dhak|dhakdhak|khatak*|jhatka|teer|bhala|shikanja|bandh*|masal|chir*,
  !blood|ब्लड|work pressure|=presure|=preshar|=pressur|=prssure|प्रेशर`;

export const BURNING = `burn*|=fire|jalan|jal|aag`;

export const SWEAT = `sweat*|clammy|pasina|pasine`;

export const ARM_OR_JAW = `
  jaw|jabda|jabde|jabre|jabdo,
  left|baye|bayen|baya|bayi|bai|bayan|ulte|लेफ्ट arm|hand|haath|bazu|baah|baanh|bahn,
  baye|bayi|bai|left taraf|side|or .. .. baanh|bazu|haath|arm|kandh*|shoulder`;

export const SPREADING = `
  spread*|radiat*|=shoot*|travel*|=phail*|=फैल*, going|goes|moving|running down|to|into|up,
  tak ja|jata|aa,
  =fail|=failta|=phel*, pahunch*|utar*`;

export const HEART_EMERGENCY = `
  ${HEART}|cardiac .. ~attack|atak|atack|अटैक|arrest|daura|fail|failure,
  heartattack|chestpain|angina|hridayaghat, dil .. baith*|doob*,
  dhadkan*|heart|heartbeat .. ruk|rukti|stopped|stopping,
  =attack|अटैक|atack .. aa|aaya|aane|aayega|pad*, having an|a =attack,
  एंजाइना|एनजाइना,
  !panic|anxiety|पैनिक =attack|अटैक`;

export const RACING_HEART = `
  ~palpitations, heart*|pulse .. racing|pounding|flutter*|skipping|hammering|thumping,
  racing|pounding heart*,
  dhadkan*|dil|nabz .. tez|zor|bekabu|aniyamit, tez dhadkan*`;

export const AT_REST_OR_UNCEASING = `
  ${NOT} .. =stop*|=slow*|settl*|calm*, ruk*|tham*|kam .. ${NOT},
  while|even|just resting|sitting|lying, at rest, baithe|lete, for .. hour|hours,
  ghante|ghanto se,
  ${VERY} tez, ghabra*|pasina|sweat*|faint*|=weak*|sudden*|achanak`;

export const BREATHLESSNESS = `
  breathless*|~breathless|~breathlessness|gasp*|suffocat*|choking|choked|wheez*|panting|winded|
    dyspn*|haanf*|hanph*|haaf|haafne,
  short|shortness|shortage|out of ${BREATHE}|air, short ${BREATHE},
  ${NOT}|trouble|difficult*|~difficulty|hard|struggl*|problem*|fighting|stopped|stops|hurts|
    labo* .. ${BREATHE},
  ${BREATHE} .. difficult*|~difficulty|trouble|problem*|issue*|hard|harder|labo*|stopped|stops|
    stuck|struggl*|impossible|hurts,
  ${NOT}|struggl*|fighting .. air, ${NOT} .. enough air|oxygen,
  ${NOT} .. finish|complete|speak .. sentence*,
  ${BREATH} .. phool|phoolna|phoolne|phoolti|phoolta|phooli|phoolati|ukhad*|ukhar*|atak*|ghut*|
    chadh*|toot*|ruk|ruki|rukti|rukne|rukna|tham*|seeti,
  ${BREATH} .. ${NOT} .. aa|aati|aata|arahi|aari|aarhi|aarha|li|le|liya|mil*|chal*|ho|ban*,
  ${BREATH} .. ${NOT} aati|aa,
  ${BREATH} .. dikkat|dikat|takleef|taklif|pareshani|mushkil|kathin*|problem|प्रॉब्लम|zor|kasht|
    dard|tangi|bhari,
  ${BREATH} band ho|hone|hoti, ${BREATH} kam|chhoti|adhuri pad|aa, ${BREATH} ${VERY} tez,
  ${NOT} .. rahi ${BREATH},
  dam|dum|gala .. ghut*|phool*, hawa .. ${NOT} .. mil*|ja|pahunch*, hawa kam pad,
  asthma|अस्थमा|dama|dame .. ~attack|अटैक|daura, inhaler|इनहेलर .. ${NOT},
  lips|=face|nails|fingers|baby|skin .. blue|bluish, blue lips,
  honth|hoth|hont|nakhun|chehra|bacha|sharir .. neela|neele|neeli,
  throat|tongue|gala|gale|jeebh .. closing|swelling|swollen|swelled|sooj|sooji|sooja, gala band,
  anaphyla*,
  ${BREATH} .. ${NOT} .. ja|jaa|rahi|raha|pa|paa*,
  lung*|fefd*|fephd*|phephr* .. ${NOT}|burn*|tight*|hurt*|bhar, drowning, smother*,
  dam|dum .. nikal*|ukhad*|toot*,
  air hunger, starv* for air,
  ${BREATH} .. upar neeche, ${BREATH} .. bhar aati|aa|jati,
  ${BREATH} .. fulna|ful|fulti|fulne|phul*|ukhd*|ruk*|khinch*|atk*,
  ${BREATH} lete|lena|li .. ${NOT}, ${BREATH} .. ${NOT} .. wapas|normal|laut*,
  ${BREATH} .. wapas|normal .. ${NOT}, ${BREATH} ke liye tadap*|taras*|lad*, to get air,
  ${NOT} .. full|deep|proper breath, catch* my breath, gulp*|hungry .. air,
  शॉर्टनेस|ब्रेथलेस*|हांफ*|=hafni|=hafne|=hanfni, gale|throat .. atak*|phas*|fas*|stuck,
  lips|tongue|honth|hoth .. swell*|swollen|sooj*|sujan, pasli|pasliya* .. chal,
  puffing|huffing, oxygen|ऑक्सीजन|hawa .. ${NOT} mil*|aa|ja,
  need*|gasping|want* .. air, few words before|without, air .. ${NOT} .. going|reach*|enough,
  dam|dum ${NOT} aa|aata|le*, dama|dame|asthma|अस्थमा .. uth|ubhar*|bigad*|flar*|badh,
  ${NOT} getting|get .. oxygen|air, =ghutan|=घुटन, hawa chahiye,
  throat|gala .. tight*|kas*|jakad*|sikud*,
  ${BREATHE} ${NOT} .. kar|ho|aa,
  !${NOT}|hard|difficult* .. hold .. ${BREATHE},
  !${BREATHE} exercise*|practice*|technique*|score|rate, !${BREATH} rok*,
  !saas se|ne|sasur|bahu|maa|ji|ke|ko,
  !${NOT} .. do|know|understand .. breathing,
  !${BREATHE} through .. nostril*, !saas .. bolti|kehti|kahti|mana,
  !=blues, !=rok*|=रोक*,
  !${BREATH} khinchne wala|wali|wale, !slightly|gently .. throat`;

export const BREATHING = `
  ${BREATH}|${BREATHE},
  !${BREATHE}|${BREATH} exercise*|practice*|technique*|score|स्कोर|rate|work,
  !${BREATH} .. exercise|एक्सरसाइज|vyayam|abhyas|kasrat|dhyan|rok*|badbu|gati|dar,
  !hold*|bad|deep|belly|box|slow|yogic .. ${BREATHE},
  !=saas|=sas|=सास|=sah|=saah`;

export const BREATHING_DISTRESS = `
  ${NOT} .. talk|speak|lie|walk|properly, bol*|let|lete .. ${NOT},
  very|too|so|=really fast|=shallow|heavy|heavily|noisy,
  rapid*|=shallow|heavily|whistl*|rattl*|effort|tight*|catch|stuck|=scar*,
  dikkat|takleef|taklif|mushkil|pareshani|tadap*|taras*|ghargh*|khinch*, tez tez,
  tez|jaldi chal*, kam pad*,
  worse|struggl*|hurts|weird|strange|funny|panic*|ajeeb|bhari|ghabra*,
  ${NOT} .. enough|come|coming, ho gaya|gayi`;

export const BREATH_PRACTICE = `
  ${PRACTICE}|=बैंड,
  wala|wali|wale abhyas|kriya, ${BREATH} chhodne|khinchne wala|wali|wale, ocean|humming,
  like waves,
  lahar|lehar|samudra|samundar`;

/** Without one of these, any mention of breathing is a red flag. */
export const EVERYDAY_BREATH_TOPIC = `
  ${BREATH_PRACTICE},
  how|what|which|should|teach|learn|tips|benefit*|way|best|good|right|correct*|proper|improve*|
    practi*|normal|mean*|count*|measur*|track*|rate|score|exercis*|technique*|minute|focus*|
    mindful*,
  kaise|kaisi|kaun|kitni|kitne|chahiye|sikha*|seekh*|bata*|tarika|tarike|vidhi|fayde|fayda|labh|
    sahi|samanya|matlab|arth|abhyas|kriya|dhyan|gin*|naap*|स्कोर,
  kya hai|hota|hoti,
  yog*|asan*|aasan*|pose|vilom|shodhan*|nose|nostril*|mouth|naak|muh|munh|belly|pet|gehri|gahri|
    lambi|dheemi|dheere|slow|slowly|deep|deeply|calm*|relax*|stress|tanav|shant*|sleep|neend|
    snor*|kharrat*|smell*|badbu,
  4-8 4-8, cooling|bee|=fire|lion*|ocean|humming|equal|square|phase|cycle|work,
  steps|routine|session|guide*|method|for|liye|bed|anxi*|focus*|inhale|exhale|pattern|ratio|app|
    ऐप|band|tekn*|taknik,
  in or|and out,
  out breath, tongue|jeebh|teeth|nathun*|=om, number|नंबर,
  =hum,
  chhodo|chhodna|chhodne|class|classes|whisper*`;

export const QUEASINESS = `sick|nause*|vomit*|ulti|michla*|matli|ghabra*|bechain*`;

export const SENSATION = `
  =feel*|felt|sensation|something|mehsoos|lag|lagta|lagti|jaise|jaisa|kuch`;

export const HARMLESS_SENSATION = `
  ${BURNING}, acid*|एसिडिटी|stretch*|open*|expand*|belly|pet|milk|doodh`;
