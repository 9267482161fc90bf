import { NOT, PERIOD, SEVERAL, VERY } from './common';

const BLOOD_WORD =
  'blood|ब्लड|=blod|=blud|khoon|=khon|=koon|=khn|=kun|rakt|lahu';
const YEARS =
  'year|years|yr|yrs|saal|salon|salo|baras|barson|barso|varsh|varsho|arsa|zamana';
const DAYS = 'day|days|din|dino|dinon';
const PAD = `=pad|pads|पैड्स|=पैड|=पेड|napkin*|नैपकिन|tampon*|whisper|stayfree|kapda|kapde|kapra|kapre|=cup`;

const PERIOD_EUPHEMISM =
  'mahina|date|डेट .. zyada|beh|aa|aaya|aayi|aata|chal*|ruk*|band|me, baar mahine|mahina, mahine me .. beh*|ja, neeche se, down there, monthlies, time of the month';

export const BLOOD = `
  ${BLOOD_WORD}|bloody|bleed*|~bleeding|=bled|=bleding|=bleading|bliding|ब्लीड*|=bld|=bldng|=bleedng|=bldg|=khun|raktasrav|raktsrav|raktstrav|
    raktastrav|raktsraav|khoonam,
  !${BLOOD_WORD} pressure|=presure|=preshar|=pressur|=prssure|प्रेशर|=presure|sugar|शुगर|
    glucose|ग्लूकोज|oxygen|ऑक्सीजन|test*|टेस्ट|report*|रिपोर्ट|group|ग्रुप|count|cells|
    circulation|सर्कुलेशन|vessels|donat*|work|chap|sanchar|sharkara|janch|level*|purif*,
  !${BLOOD_WORD} ki|ka|ke kami|janch|daura|sanchar, !${BLOOD_WORD} ki ${VERY} kami,
  !${BLOOD_WORD} kam, !${BLOOD_WORD} badha*|badhe|badhta|banane|banta|saaf,
  !${BLOOD_WORD} kaise badh*|ban*, !oxygen|sugar|iron|increase|improve|build|boost .. blood,
  !${BLOOD_WORD} me .. oxygen|ऑक्सीजन|sugar|शुगर|iron|आयरन,
  !gum|gums|masud* .. bleed*|khoon, !bleeding gums,
  !=ब्रीदिंग|=blending|=breeding|=bald`;

export const ANY_BLEEDING = `
  ${BLOOD},
  ~spotting|स्पॉटिंग|=spoting|clot|clots|clotting|क्लॉट*|=thakka|=thakke|=थक्का|=थक्के|=थक्कों,
  red|pink|pinkish|brown|brownish|reddish|rusty|laal|gulabi|bhura|bhure|bhoori|ब्राउन ..
    discharge|stuff|डिस्चार्ज|spot*|stain*|drops|mark*|fluid|paani|daag|dhabb*|srav|boond*|
    nishan|aa|dikh*,
  discharge|डिस्चार्ज .. red|pink|brown|laal|gulabi|bhura,
  panty|panties|पैंटी|underwear|chaddi|kapde|kapdo*|salwar|wipe*|wiping|tissue .. daag|dhabb*|
    laal|red|pink|stain*|spot*,
  stain*|spot*|red .. panty|panties|underwear|wipe*|wiping|tissue, dhabba|dhabbe,
  daag .. lag*|aa|aaya|aaye|dikh*,
  red|pink|brown .. tissue|wipe*|wiping|paper|pad|liner, laal|gulabi .. paani,
  spoting|spoted|spotted|staining|छींटे|chheente|laali,
  red|pink|brown .. .. liner|underwear|panty|panties|knickers|toilet, laal|lal .. rang|sa|kuch,
  kapda .. lena|lagana pada|pad,
  chhitte|chhinte|chheente|=chheeta, spots|drops of,
  brown|pink|red on|in .. underwear|panty|panties|liner,
  brown|pink|red .. ~discharge, kapde|kapdo*|chaddi .. nishan,
  phir|dobara|wapas .. kapde kharab,
  !chehre|=face|skin|twacha .. daag|dhabb*`;

export const FLOW = `
  ${BLOOD}, ${PERIOD}, =flow|=flo|=फ्लो|bahav|bahao|srav, ${PERIOD_EUPHEMISM},
  !yoga|vinyasa =flow, !improv*|boost*|increas*|better .. blood =flow`;

/** Counts next to any word for a period. */
export const HEAVY = `
  heavy|heavier|heaviest|heavily|=hevy|=havy|=hvy|=heavey|हैवी|excessive|excessively|profuse*|flood*|
    =gush*|pouring|=soak*|drench*,
  bhari, had se, ${VERY} zyada .. aa|aaya|aaye|ho|ja|beh*,
  nal|paani|nadi ki tarah, like a =tap|river, ${VERY} .. beh|behta|bah,
  itna|itni|itne .. aa|ja|beh*,
  kapde|bistar|chadar|salwar|saari|gadda .. kharab|bheeg*|laal|gande|bhar, leak* through,
  ruined|stained .. =sheet|=sheets|bed*|mattress|clothes,
  tez|zor .. aa|ja|beh*|chal*,
  dhar|dhaar|nonstop|torrent*|waterfall|bloodbath|हेवी, like anything|crazy|mad|hell,
  way|much|far more than, ${VERY} zyada hota|hoti|hote|hai, zyada aa|aata|aate|aati|ja|jata|beh*,
  bathroom|toilet .. ${NOT}, ${NOT} leave .. bathroom|toilet|house, running|dripping down,
  abnormal*|unusual* high|much, nichod*,
  jaise paani|nal|nadi, beh|bah raha|rahi|rahe,
  !heavy|bhari meal*|food|exercise*|workout*|weight*|lifting|legs|breast*|khana|kaam|vajan|
    saman|vyayam|kasrat,
  !heavy|bhari .. breast*|legs|stan,
  !=feel*|pet|sharir|body|sir|sar|pair|stan|breast*|legs|head|lift* .. heavy|bhari,
  !${VERY} zyada .. dard|pain|thakan|gussa|bhookh|neend|cramp*|=late|der,
  !${VERY} zyada .. chidchid*|mood|gas|pimple*|craving*|sujan|kamzor*|tension|stress,
  !itna|itni|itne energy|takat|neend|bhookh|gussa .. aa,
  !din bhari pad*`;

/** Counts only next to a word for blood or flow. */
export const LARGE_AMOUNT = `
  ${VERY}|tez|lagatar|musalsal|beshumar|behisab|dher|=lot|lots|loads|alot|massive|uncontroll*|
    nonstop|continuous*|constant*|=badly|severe|=severre|=sevre|=sivere|everywhere|bucket*|
    balti|=pool|puddle|=tap|nal|=nadi|=नदी|dhar|fawwara|lathpath,
  so|too much, non stop, more than, paani ki tarah, paani jaisa|jaise, like water,
  behta|behti|bahe ja, beh raha, running|dripping|streaming down,
  bleed*|bled|leak* through, losing|lost,
  bistar|chadar|kapde|bed|bedsheet|=sheet|=sheets|mattress|floor|farsh,
  raat|din bhar, all night|day, full|pool|pools of, covered|soaked in, behta|behti|bahta,
  bhar gaya|gayi|gaye,
  like anything|crazy|mad|hell, pouring|gush*|flowing|streaming|spurt*|litre*|mug|lota,
  ruk* ${NOT},
  =high|excess*|abnormal*|badh|increased,
  !${VERY}|very|=really kam|light|little|halka|halki|thoda|thodi|less|scanty,
  !${VERY} .. dard|thakan,
  !${VERY} =high pressure`;

export const BLOOD_OR_FLOW = `
  ${BLOOD}, =flow|=flo|=फ्लो|bahav|bahao,
  !yoga|vinyasa =flow, !improv*|boost*|increas*|better .. blood =flow`;

export const UNCEASING = `
  ${NOT} .. =stop*|=slow*|ending|=end|=ended,
  ruk|ruka|ruki|rukta|rukti|rukne|ruke|tham*|khatam .. ${NOT}, ${NOT} ruk*|tham*,
  band .. ${NOT} ho|hua|hui|hue|hota|hoti|horaha|horahi,
  band|rukne|thamne .. naam, ${NOT} .. go|going away, ja|jaa hi ${NOT},
  control|कंट्रोल|kabu .. ${NOT}|bahar, ${NOT} control*,
  !=stop* eating|craving*|=crying|thinking|snacking`;

export const MANY_DAYS = `
  9-90|das|barah|pandrah|bees|ten|twelve|fifteen|twenty ${DAYS},
  ${SEVERAL} week|weeks|hafte|hafto|hafton, mahine bhar, a|whole month`;

export const ONGOING_BLEEDING = `
  ${BLOOD}, ${PERIOD}|mahina|date .. se|tak chal|aa|ho,
  ${PERIOD} .. chal|chalu|jari|going|lasted|lasting|continu*, still|been|on .. ${PERIOD},
  ${PERIOD} for|since, se ${PERIOD}, ${PERIOD} aa|ho raha|rahe|rahi,
  !${NOT}|missed|=late|without .. ${PERIOD}, !${PERIOD} .. ${NOT}|=late|लेट`;

export const CLOTS = `
  clot|clots|clotting|क्लॉट*|=thakka|=thakke|=थक्का|=थक्के|=थक्कों|lothde|lothda|lothre|
    chhichde,
  ${BLOOD_WORD} .. tukde|tukda|katre|gathe|ganthe|gatthe|gole|lumps|chunks|pieces,
  lumps|chunks|pieces of blood|tissue,
  liver|jelly|meat|flesh like|pieces|chunks, maans|kaleji|kaleje .. tukd*|jaise|jaisa`;

export const LARGE = `
  ${VERY}|big|bigger|large|larger|huge|giant|massive|size*|golf|lemon|fist|palm|=lot|lots|many|
    bade|bada|badi|mote|mota|nimbu|jitne|jitna,
  pieces|chunks|tukde|coin|egg|=ball|anda|ande|mutthi|aloo|hatheli`;

export const PADS = `${PAD}, !=pad raha|rahi|rahe|gaya|gayi|jata|jati|sakta`;

export const SOAKING_FAST = `
  =soak*|drench*|saturated|saturating|overflow*|flood*|hourly|lathpath|tarbatar,
  every|each|an|per|one|half|1-1|within|under hour|hr, every|in|within 5-90 min|mins|minutes,
  har|ek|aadhe|aadha|1-1 ghante|ghanta|ghnte, ghante ghante|bhar, 5-90|das|bees minute|min|मिनट,
  bhar|bheeg|bhig|geela|geele ja|jata|jate|jaate|gaya|gaye|raha|rahe|ho|chuke,
  7-40|saat|aath|das|barah|seven|eight|ten|twelve ${PAD}, ${PAD} after|pe|par ${PAD},
  double|two|do|2-3 ${PAD} .. together|once|saath, baar baar .. badal*, kam pad,
  1-3|do|teen|two|three|few hours|hrs|ghante|ghanto, packet|पैकेट|pack,
  ${NOT} .. enough|hold*|last*, through,
  10-90|thirty|twenty minutes|mins, =only .. hour,
  constantly|continuously|nonstop|lagatar|turant|fauran|quickly|immediately,
  keep*|kept .. chang*|coming, again and again, ${VERY} jaldi|fast|often, one after,
  double, 2-3 2-3, do do, still|bhi .. leak*|लीक,
  tik* .. ${NOT}, ${NOT} tik*, thodi der|thodi, =no time, ${VERY} .. lag*|badal*, so|too many,
  =full|फुल|staining|bharta|bharte|bhar, 4-30|char|panch|chhe|kai baar|times .. chang*|badal*,
  chang*|badal* .. 6-30|chhe|saat|aath|kai baar|times, at a time, two|do|2-4 ${PAD} laga*|at,
  nichod*|wring*|tapak*|dripping,
  !raat|din bhar`;

export const INTERNAL_BLEEDING = `
  vomit*|cough*|=spit*|threw|throwing|=puk* .. blood,
  blood .. vomit*|cough*|stool*|poop|urine|pee, black|tarry stool*|poop,
  ${BLOOD_WORD} .. ulti*|khansi,
  ulti*|khansi|balgam|thook|peshab|potty|latrine|shauch|mal .. ${BLOOD_WORD},
  kala|kali mal|potty|latrine`;

export const HAEMORRHAGE = `
  bistar|chadar|bed|bedsheet|sheets|toilet|pot|farsh|kapde|salwar .. laal|red ho|with|hogaya|
    hogayi,
  hemorrhag*|haemorrhag*|hemorag*|हेमरेज|menorrhagia|atiraktsrav|flooding,
  chadar|gadda|bistar .. bheeg*|bhar|san gayi|gaya, overflow*|ओवरफ्लो,
  ${PERIOD} .. .. towel|towels|tauliya|diaper*,
  whole|entire|poora|pura packet|pack|पैकेट .. .. ${PERIOD}|morning|din|day,
  it pours|gushes|floods, =pool of red,
  towel|towels|diaper* .. .. ${PERIOD}, chang* .. =sheets|=sheet|bedsheet* .. .. .. ${PERIOD},
  bade|mote .. tukde|lothde .. aa|gir*|nikal*,
  toilet|bowl|pot|commode .. fill*|full .. red,
  !pasin* .. .. bheeg*, !paani .. chadar,
  !plate|inbox|work .. overflow*`;

export const MENOPAUSE = `
  ~menopause|menopausal|postmenopaus*|मेनोपॉज*|मीनोपॉज*|मेनोपोज*|rajonivr*|rajonivi*,
  ${PERIOD}|mahina|mahine .. band|stopped|ended|khatam|ruke|gaye|finished|ceased .. ${YEARS},
  ${YEARS} .. ${PERIOD}|mahina .. band|stopped|ended|khatam|${NOT},
  ${PERIOD}|mahina .. ${YEARS} .. band|khatam|${NOT}|ago,
  ${NOT}|without|last|stopped .. ${PERIOD} .. ${YEARS},
  ${YEARS} .. without|since|after .. ${PERIOD},
  ${PERIOD}|mahina band hone|hue .. baad, after .. ${PERIOD} stopped|ended, ${YEARS} baad,
  after ${SEVERAL} ${YEARS},
  55-99|saath|sixty|seventy ${YEARS}|ki, am|im|is|age|aged|at|umar|umra 55-99,
  dadi|nani|grandmother|grandma,
  ${PERIOD} stopped|ended|finished at|in|when|long|last, ${PERIOD}|mahina .. kab|kabka .. band,
  ${PERIOD}|mahina .. band .. chuk*, change of life,
  ${PERIOD}|mahina .. band hue|huye,
  menopos*|menopaus*|menapaus*|monopaus*|मेनोपाज, am|im|is|age|aged|umar|umra 50-54,
  50-54 saal|years|yrs|ki|f, ${NOT} .. ${PERIOD} .. 12-99 month*,
  12-99 month*|mahine .. ${PERIOD} .. ${NOT}|band,
  ${PERIOD}|mahina .. sookh*|uth|chhoot* gaya|gayi|gaye|chuka|chuki,
  ${PERIOD}|mahina .. kab ka|ki|ke, ${PERIOD}|mahina .. ja chuk*, ${PERIOD} .. 1990-2026,
  budhape|budhiya|buzurg|elderly, hysterectomy,
  ${PERIOD}|mahina .. chhoot*|chhute|gaye|bite|uthe .. ${YEARS}, is umar me, at this|her age,
  ${PERIOD}|mahina .. ${NOT} .. ${YEARS},
  50-99 paar|plus, 12-99 month* .. without|since|${NOT} .. ${PERIOD},
  ${PERIOD}|mahina band thi|tha|the,
  after the change,
  ${PERIOD}|monthlies|cycles .. for good, ${PERIOD}|monthlies|cycles .. forever|permanently,
  ${PERIOD}|mahina .. hamesha|sada ke liye,
  ${PERIOD}|monthlies .. long over|gone|finished|stopped,
  monthlies .. over|finished|stopped|ended, done|finished with .. ${PERIOD},
  ${PERIOD}|monthlies .. ages, no longer .. ${PERIOD}|menstruat*, no more ${PERIOD},
  retire*|रिटायर*|pension*|grandchild*|grandkids|grandson|granddaughter|pote|poti|nati|natin,
  ${PERIOD}|mahina .. muddat*|arse|zamane,
  ${PERIOD}|mahina .. poori|puri tarah band, senior citizen,
  aakhri|akhiri|last ${PERIOD}|mahina .. ${YEARS},
  umar|umra .. .. ${PERIOD}|mahina chali|chala|chale|band, ${PERIOD} chali gayi thi,
  ${PERIOD}|monthlies .. history, ${PERIOD}|monthlies .. behind me,
  !before|near|approaching|peri|pre ~menopause, !~menopause|मेनोपॉज*|rajonivr* se pehle`;

export const PERIOD_RETURNED = `
  ${PERIOD}|mahina .. again|back|returned|restarted|dobara|wapas|phir,
  dobara|wapas|phir .. ${PERIOD}|mahina, got|having|had a|my ${PERIOD},
  ${PERIOD}|mahina .. aa gaya|gaye|gayi, ${PERIOD} jaisa,
  =they|its|it .. back|again|returned,
  dobara|wapas|phir .. shuru|chalu|aane,
  ${PERIOD}|mahina .. .. .. aa|ho|shuru gaya|gaye|gayi, ${PERIOD} .. .. .. started|came|come,
  mahina|mahine|date jaisa|jaise, like .. ${PERIOD}, ${PERIOD} like,
  dobara|wapas|phir .. aana|aaya|aayi|aa|hona,
  !band|khatam|ruk ho gaya|gaye|gayi,
  !neend|sleep|energy|takat .. dobara|wapas|phir,
  !${PERIOD} jaisa mood`;

export const BLOOD_LOSS_SIGN = `
  weak|weakness|=pale|shaky|kamzor*|=peeli|=पीली|safed, ${NOT} .. stand|get,
  uth*|khadi .. ${NOT}`;

/** Without one of these, any mention of blood or bleeding is a red flag. */
export const EVERYDAY_BLOOD_TOPIC = `
  normal|नॉर्मल|samanya|usually|average|kitna|kitne|kitni, how much|long|many, what is|are|does,
  colo*|rang|dark|black|brown|kala|kaala|gadha|patla|smell*|badbu|gandh|ganda|impure|dirty|
    ashuddh,
  light|lighter|little|less|scanty|=low|=spot|~spotting|kam|kami|halka|halki|thoda|thodi,
  khul* .. ${NOT}, ${NOT} khul*, between|beech|ovulat*|ओव्यूलेशन|implantation|lochia,
  food*|diet|eat*|fruit*|khaye|khau|khana|khane|phal|sabzi*|juice|gud|chana|chukandar|palak|
    anar|iron|आयरन|anemi*|anaemi*|एनीमिया|hemoglobin|haemoglobin|हीमोग्लोबिन|=hb,
  badha*|badhe*|banane|banta|bane|saaf|increas*|improv*|boost*|good|circulat*|sanchar|yog*|
    asan*|aasan*|exercis*|score|स्कोर|app|ऐप|=log|track*|thyroid|remove|wash*,
  for .. blood, khoon ke liye,
  number|नंबर`;

/** Means bleeding only in a stage that has no periods. */
export const STAIN = `
  daag|stain|stains|stained|laal|=red|pink|pinkish|gulabi|reddish|brownish,
  !chehre|=face|skin|twacha|aankh* .. daag|laal|=red,
  !daag|laal|=red .. chehre|=face|skin|twacha|meat|rice|chawal|mirch|saag|daane|rash*|wine|
    lentil*,
  !pink|=red|laal .. salt|namak|saag|mirch|chawal|rice|fruit*|phal`;

/** Too weak to set the stage, but enough next to spotting. */
export const MENOPAUSE_HINT = `
  ${SEVERAL}|kitne|bahut ${YEARS} .. ${NOT}|without|free|since|ago|back|baad|pehle|band,
  ${PERIOD} free, ${YEARS} .. now|ab|again|phir, !10-44 ${YEARS} old|ki|hu`;

export const SPOTTING = `
  ~spotting|स्पॉटिंग|=spoting|spotng|dhabba|dhabbe,
  halka|halki|halke|thoda|thodi|light|slight|little|some .. ${BLOOD_WORD}|bleed*|ब्लीड*|daag,
  brown|pink|bhura|gulabi .. ~discharge|डिस्चार्ज,
  !${BLOOD_WORD} pressure|sugar|test*|kam|ki|badh*, !chehre|=face|skin|twacha .. daag|dhabb*`;
