import { NOT } from './common';

const EYES = 'aankh*|drishti|aakh|aakho|aakhon|aakhe|nazar|nigah';
const SPEECH =
  'speech|words|speaking|talking|zuban|jaban|boli|awaz|bolne|bolte|jeebh|shabd';

export const FAINTING = `
  faint*|~fainted|=fiant|=fianted|=fanted|=feinted|~unconscious|unconcious|unconsious|अनकॉन्श*|
    अनकांश*|कोलैप्स*|unresponsive|~collapsed|collaps*|blackout*|ब्लैकआउट|syncope|swoon*|keeled,
  passed|=passd|pass|passing|passes|blacked|black|blacking|blacks|knocked|blanked out,
  lost|lose|losing|loss|regain* .. conscious*|concious*|senses,
  ${NOT} conscious|concious|respond|responding|responsive|react*,
  went|gone|going|goes|turned|turns|go black|dark|blank|limp, woke|found|came .. floor|ground,
  ${NOT} .. wake her|him, she|he|mother|mom|mum .. ${NOT} waking|wake,
  behosh*|~behosh|bihosh*|murchha|murchhit|murcha*|achet|besudh|=gash|=गश, be hosh,
  hosh|sudh .. ${NOT}|kho*|ud|gaya|gaye|aaya|aane|chal*|gum,
  andhera|andhere .. chha|chhaa*|aa|aaya, ${EYES} .. andhera|andhere|kala, sab .. kala|andhera,
  ${EYES}|hosh .. zameen|farsh,
  khade khade .. gir*, achanak .. gir|giri|gira, uthane|jagane|hilane par|pe|se .. ${NOT},
  ${EYES} .. ${NOT} khol, jawab ${NOT} de,
  ${NOT} answering, ${NOT} .. remember .. happened|falling|how, kuch yaad ${NOT}, sudh budh,
  out cold, uth|jaag|bol ${NOT} rahi|raha, pani chhidak*|chhinte,
  ${NOT} .. come|coming|came round|around, knees .. gave|buckled, legs gave,
  ${NOT} open* her|his eyes,
  about|going to =fall|drop, gir jau*|jaungi|padungi,
  फेंट|फेन्ट|behos*|=behoshi|tirmiri|tiwra*, =gas|=gus khakar|khake, was out for|cold, next thing i,
  came to .. floor|later|with, lights went out, ${NOT} .. remember .. ended|got,
  woke up .. people|hospital|bathroom, aankh khuli to .. .. neeche|padi|zameen|aspatal|hospital,
  hosh, chetna|chet .. ${NOT}|kho*, ${NOT} uth* .. awaz|hilane, ${NOT} getting up, going under,
  पास आउट, sudh ${NOT}, ${EYES} .. band ho .. gir*,
  i|she dropped in|on|at, dont|cant remember .. fall*|floor, zameen|farsh par|pe .. thi|padi|mili,
  kuch pata .. ${NOT} raha|chala, ${NOT} .. what happened, sudh .. chali,
  andhiyara|andhiyari|andheri|andhkar .. chha*|aa|ho,
  pasar|lot|dhah gayi|gaya, found myself on|lying, lost .. minutes|seconds,
  conked|zonked|zoned out, uthi|utha|jagi|jaga ${NOT} .. abhi|tak,
  ab|abhi tak .. uthi|utha|jagi ${NOT},
  ${NOT} .. conscious|concious, ब्लैक|पास आउट,
  !bahas, !faint line*|positive|smell, !band|app|phone|screen .. ${NOT} responding,
  !screen|display .. black|blank|dark, !mind .. blank, !band|app|ऐप|बैंड .. jawab,
  !sapna|sapne|padha .. yaad`;

export const SEIZURE = `
  ~seizure|~seizures|seizing|siezure*|sezure*|seisure*|=seizer|=seezar|सीजर|convuls*|=fits|
    =fitting|फिट्स|mirgi|mirgee|daura|daure|doura,
  had|having|has|got|getting|threw|epileptic a|an =fit, =fit|=फिट aaya|aa|aayi|aate|pada,
  epilep* attack|=fit,
  jhatke|jhatka .. aa|aaye|aane|aate|lag*|kha*|maar*, jerking|jerks|jerked,
  =shak*|twitch* uncontroll*|violent*, foam*|froth*|jhaag,
  eyes .. rolled|rolling, ${EYES} .. palat*|ulat*|chadh*,
  daant|danti .. bhinch*|bhich*|kitkit*|lag|jakad*, went|gone|became stiff|rigid,
  sharir|body .. akad|ainth gaya|gayi,
  bit|bitten .. tongue, jeebh kat, haath|pair .. mud|ainth|akad gaye|gayi|lage,
  whole|entire body .. =shak*|stiff|twitch*, shaking all over,
  sharir .. ainth*|kaanp* .. ${NOT}|hosh,
  twitch*|=shak*|stiff .. drool*|dribbl*, laar .. tapak*,
  =ताण|=taan aa|aayi, aakshep|apasmar|khench|कन्वल्*|सीज़र्स,
  haath|pair .. patak*|jhatak*|ainth*|tedhe, sharir|badan|body .. jhatk*|ainth*|akad*|thartharane,
  jerk*, eyes .. up|back .. stiff|=shak*, thrashing, limbs .. =shak*|stiff|twitch*, mirg*,
  muh|munh .. fen|phen|gaaj|laar,
  epilep*|एपिलेप्*,
  started|began twitch*|shaking|jerk*,
  !khoon|rakt ka daura, !band|that|which|it =fits, !=fits my|me|well, !loose|tight =fitting,
  !hypnic|sleep|asleep .. jerk*, !jerk* .. sleep|asleep, !sheetkari|sitkari .. daant,
  !with|have|has epilepsy,
  !=i|=can|you =fit,
  !pair|pindli me ainthan,
  !=fits =a|into|your, !yoga|routine|what|plan =fits,
  !daant .. .. saans lene|khinchne wala|wali,
  !khoon|rakt ke daure`;

export const STROKE = `
  ~stroke|स्ट्रोक|paraly*|पैरालिसिस|lakwa|lakva*|lakwe|laqwa|falij|pakshaghat|slur*|droop*|
    lopsided|garbled,
  muh|munh|chehra|chehre|honth|hoth|=face|mouth|smile|lip .. tedha|tedhe|tedhi|terha|tircha|
    latak*|twisted|crooked|uneven|sagging|dropped,
  ${SPEECH} .. ladkhad*|larkhar*|latpat*|tutla*|jumbled|unclear|confused,
  ${NOT} .. speak|talk properly|clearly, trouble|difficulty speaking|talking,
  ${NOT} .. words out,
  bol|bola|boli .. ${NOT} pa|paa*|ja, bolne .. dikkat|mushkil|kathin*|takleef|pareshani,
  ${NOT} .. lift|raise|move|feel .. arm|arms|leg|legs|hand|hands|side,
  haath|pair|bazu|taang .. uth|utha|hil|hila .. ${NOT}, haath|pair|bazu .. kaam ${NOT},
  ${NOT} .. recogni*, pehchan ${NOT}, behki,
  smile|=face|mouth .. odd|strange|funny|weird|frozen,
  talk*|speak* .. nonsense|gibberish|funny|strangely|strange, ${SPEECH} .. saaf|samajh ${NOT},
  ulta seedha bol*, ajeeb .. bol*, ${SPEECH} .. atak*|band|chali|tedhi,
  muh|munh|chehra .. ek taraf|side|or,
  ${SPEECH} .. ${NOT} nikal*|ban*, words .. wrong|mixed|stuck, ${NOT} .. find|form .. words,
  ${NOT} .. understand* .. saying,
  ang|sharir .. hawa lag*, ${SPEECH} .. moti|bhari|lad*|phisal*|fisal*|bigad*|badal*,
  muh|munh|chehra|honth .. khinch*|ghoom*|mud|tirchh*|bigad*, talk*|speak* .. weird*|odd*|drunk,
  ${NOT} .. hold|grip .. cup|glass|anything|spoon|pen, haath se .. chhoot*|gir*,
  dragging .. leg|foot, pair ghisat*|ghaseet*, adhrang|adharang|pakshaaghat,
  brain|ब्रेन|dimag .. attack|अटैक|nas|bleed*|clot, tongue .. thick|heavy|twisted,
  ${NOT} .. smile, ${NOT} making sense,
  tutla*|hakla*|ladkhada*|लड़खड़*|latpata*,
  shabd .. ulte|galat|tedhe|toot*,
  smile|=face|mouth .. slant*|=off|lop*|pulled|sideways|fallen|one,
  jeebh|zuban|tongue .. ${NOT} .. bol*|speak*|palat*|chal*, jeebh|zuban palat*|ulat*|mud ${NOT},
  ${SPEECH} .. funny|weird|strange|odd|thick`;

export const ONE_SIDE = `
  one|left|right|half side|sided|arm|leg|hand|body|=face, half .. body|=face,
  ek|baye|bayi|bai|daye|dayi|dahin*|left|right taraf|side|साइड|or|haath|hissa|hisse|pair,
  baya|daya|bayan|dayan haath|hissa|pair, aadha|aadhe sharir|chehra|chehre|ang|body|badan`;

export const NUMBNESS = `
  numb|numbness|=weak*|dead|limp|=sunn|=सुन्न|sunnpan|sunna|bejaan|kamzor*, kaam ${NOT},
  jaan|takat ${NOT}, ${NOT} moving|working,
  tingl*|jhunjhun*|jhanjhan*|dhila|latak*,
  ${NOT}|lost .. strength|=feel*|sensation|power|grip|move, ${NOT} chal*|hil*|uth*,
  chal*|hil*|uth* ${NOT},
  heavy|bhari|useless|lifeless|paraly*|jhootha|=sun|=sunn|नम्ब|वीक*|so gaya, kaam .. band`;

export const HEADACHE = `
  ~headache|headaches|=hedache|=headach|migrain*|माइग्रेन|हेडेक|sirdard|sardard`;

export const HEAD = `head|mastak|sir|sar|matha|mathe|=skull|khopdi|kanpati|kapar|हेड|dimag|=sirr|=sr|temples`;

export const BURSTING = `
  explod*|burst*|split*|hammer*|=phat|=फट|=fatt|phata|phatne|phatega|phati|hathod*|dhamaka|
    bijli,
  =phatt*|=fatne|=fatega|=fatta|=फटा|=फटने|=फटता|bomb|बम|crack*,
  =fat raha|rahi|ja`;

export const HEAD_INJURY = `=hit|banged|bumped|injur*|struck|smashed|chot|takra*|=phoot*|=फूट*`;

export const STIFF_NECK = `stiff neck, neck .. stiff, gardan .. akad*`;

export const VISION_CHANGE = `
  blur*|ब्लर|dhundhl*|dhundl*|dhudhl*|dhundhal*|=blind|andhi|andhapan,
  double|lost|losing|loss|tunnel|hazy|foggy|cloudy .. vision|sight|eyesight,
  vision|sight|eyesight .. loss|lost|gone|went|chang*|double|hazy|dark*|fuzzy|problem*|dim,
  see|seeing .. double|spots|stars|flash*|sparkl*|zigzag*|two, flashing lights,
  flashes of light, spots|flashes|curtain .. eye|eyes|vision,
  ${NOT} see properly|clearly|anything|well|from|out,
  dikh*|dikhai|nazar .. ${NOT} de, ${EYES} se .. ${NOT}|kam, kuch|saaf|theek .. dikh* ${NOT},
  kuch|saaf|theek .. ${NOT} dikh*, dikhna|dikhai .. band|kam, do do dikh*|nazar,
  double|डबल dikh*,
  ${EYES} .. roshni|chamak*|tare|taare|chingari*|dhabbe,
  ${EYES} .. .. jugnu|chamak*|bijli|lakeer*|jhilmil*|dhund*|kohra|dhuan|titli*,
  ${NOT} see .. eye|half|side, only see, half .. vision|=see|=seeing, aadha .. dikh*,
  everything|things|lines|letters .. wavy|shimmer*|swim*|distort*|blurry,
  floaters|aura|diplopia|विजन, black|dark spots|patch .. =see*|eye*|vision|front, ek ke do,
  two of everything, sujh* ${NOT}, dikh* ${NOT} raha .. aankh*,
  nazar|roshni|drishti .. gayab|chali|gayi|kam,
  ek ki jagah do, do do .. dikh*|nazar, do cheeze* dikh*,
  dohra|dohri|duhra|dugna|dhuan|tedha|hilta|kala|adhura .. dikh*|nazar,
  ${EYES} ke aage|samne, front of my eyes,
  half|part .. .. look|see|vision .. missing|gone|black|dark,
  !band|app|ऐप|बैंड|screen|score|स्कोर|data .. dikh*|${NOT},
  do|दो dikh*,
  ${EYES}|eye|eyes .. parda|jala|jaale, everything .. hazy|fuzzy|foggy|double|dim,
  !${EYES} ke aage|samne .. screen|phone|mobile`;

export const ABDOMEN = `
  ~stomach|स्टमक|टमी|एब्डोम*|stomachache|=stomac|tummy|belly|abdom*|~abdomen|pelvi*|gut|navel|
    ovary|uterus|womb|appendix|pet|petdard|pedu|udar|nabhi|kokh|bachedani,
  lower right|left, right|left side,
  my|one side,
  =pt me,
  nalo|nalon|nale|kokh|पेल्वि*|tummi|=stomch|=stomak|ovaries|belly, under .. ribs`;

export const ABDOMINAL_PAIN = `
  stomachache|petdard|cramp*|क्रैम्प*|marod*|ainthan|stabbing|agony,
  chhuri|chaku|knife|knives|aithan|=kaat|=tearing`;

export const RIGID = `
  rigid|board, rock hard, patthar|lakdi jaisa|jaise|sa|ki,
  is|feels|gone hard, sakht|=kada|=कड़ा|kadak`;

export const CRAMP_CAUSE = `
  ~period|~periods|पीरियड*|mahwari|masik|=mc|menstrua*|pms|gas|गैस|kabz|constipat*|bloat*|
    acidity`;

export const HEADACHE_CAUSE = `
  ~period|~periods|पीरियड*|mahwari|masik|pms|stress|tension|टेंशन|tanav|screen|dhoop|yoga|yog|
    pranayam*|aasan|asana`;

export const SENSATION_LOSS = `
  numb|numbness|=sunn|=सुन्न|bejaan|confus*, ${NOT} .. speak|talk|see|walk,
  bol*|dikh* .. ${NOT}|band`;

export const SIGHT = `vision|sight|eyesight|nazar|dikhna|dikhai|roshni`;

export const MISSED_PERIOD = `
  missed|=late .. ~period, ~period|~periods|पीरियड*|mahwari .. miss|मिस|=late|लेट`;

export const MOUTH_OR_FACE = `mouth|smile|lip|lips|=face|eyelid|muh|munh|chehra|honth`;

/** Marks a cramp as a recurring one, or as one in the leg. */
export const HABITUAL = `
  usually|always|every|often|generally|monthly|hota|hoti|hote|rehta|rehti|har|aksar|hamesha,
  leg|legs|calf|pair*|pindli*`;

export const NEUROLOGICAL_SIGN = `
  confus*|numb|=sunn|=सुन्न|drowsy|different|unusual, ${NOT} .. usual|normal, alag tarah`;
