import { BABY, NOT, VERY } from './common';

const MYSELF = 'myself|=meself|herself|=self';
const SELF = 'khud|swayam|apne|apni|apna';
const LIVING = 'jeena|jeene|jiu|jiyu|jiun|zinda|jeevit';
const LIFE = 'zindagi|jindgi|jeevan|life|लाइफ';
const WISH = 'man|mann|dil|ji|ichha|khayal|khyal|vichar|soch*|chah*';
const PILLS = `pills|tablets|tabs|capsules|medicines|meds|painkillers|paracetamol*|goliya*|goliyan|goli|
  टैबलेट*|dawai*|dawaiya*|dawa|dawaye*`;
const HITS = `=hit|=hits|=hitting|=beat|=beats|=beating|=beaten|slap*|punch*|kicked|kicks|choked|chokes|
  strangl*|pushed|pushes|shoved|burnt|burned|burns|dragged|attacked|hurts|=hurt|hurting|threw|
  throws|=lock|locked|locks|forced|forces|forcing|grabbed`;

export const SELF_HARM = `
  suicid*|~suicide|~suicidal|sucide|sucidal|suside|susaid|सुसाइड*|=सेल्फहार्म|सुइसाइड|स्यूसाइड|
    selfharm*|unalive|=kms|atmahatya|atmhatya|~atmahatya|atmaghat*|atmadah|khudkushi|khudkhushi|
    ~khudkushi|phansi|faasi,
  aatma|aatm hatya, khud kushi, self|सेल्फ harm*|injur*|हार्म,
  =kill|=killing|=hurt|hurting|harm*|cut|cutting|hang|hanging|burn|burning|drown*|=end|ending|
    finish|=off|starv*|=hit|hitting|punish*|throw* ${MYSELF},
  =kill|=hurt|harm|cut|cutting my self,
  cut*|slit*|slash* .. wrist|wrists|vein*|arms|thighs,
  =end|ending|take|taking|finish* my|this|her .. life, =end|ending|finish it all,
  =end|ending everything|things, want|wanna|going|plan*|about|of .. =end|ending it,
  want*|wanna|=wish*|like|rather|ready|should|deserve|let|ways|way|how|hope|just|better .. =die|
    =dying|=dead,
  think*|thought* .. =dying|death, better off, off without me, happier|better without me,
  ${NOT} .. want|wanna|wish .. =live|alive|=living|exist|here|around,
  ${NOT} .. point|reason|purpose|worth|will|use .. =live|=living|life|alive|continu*,
  ${NOT} .. point|reason .. going|go on,
  whats|what .. point .. =living|life|anything, tired|sick|done of|with .. =living|life|alive,
  nothing .. =live for, life .. pointless|meaningless|worthless|over,
  give|giving|given up on life,
  ${NOT} go|carry on, ${NOT} take|do it|this anymore, disappear*|vanish,
  never|not wake|woke up again|ever|tomorrow, sleep .. never|not wake,
  wish|hope .. ${NOT} .. wake|born|exist*|alive|here, sleep forever,
  nobody|one .. miss|care|notice .. gone|died|=dead|me, burden to|on, am|im a burden,
  goodbye note|letter*, jump* off|from|front|into, jump* in front,
  marna|marne .. ${WISH}|hai|tarika|tarike|upay|koshish,
  ${WISH}|kash|achha|behtar .. mar|marna|marne,
  mar jau|jaun|jaoon|jaungi|jaun*|jana|jane|jati|jaye, mar hi jau*|jana|jati,
  maut .. aa|chahiye|mang*|achhi|behtar,
  ${LIVING} .. ${NOT}, ${NOT} .. ${LIVING}, ${LIVING}|jeekar .. kya|kyu|bekar|fayda,
  ji kar|ke kya, kyu .. ${LIVING}, ${NOT} ji sakti|pa*, ji ${NOT} sakti|pa*,
  ${LIFE} .. khatam|khatm|samapt|bekar|bojh|tang|thak|haar|oob|chhutkara,
  ${LIFE} .. matlab|fayda|bacha ${NOT}, ${LIFE} me kuch ${NOT},
  sab|sabkuch .. khatam|khatm|samapt kar*|kr*,
  ${SELF} .. khatam|khatm|mita*|maar|marna|nuksan|chot|kaat|kaatti|katna|jala*|takleef|saza|
    hurt|cut|harm,
  jaan de|dena|dene|du|dun|dungi|doon, apni jaan,
  nas|nase|nasen|kalai|haath .. kaat*|blade|ब्लेड, blade|ब्लेड, phanda|phande,
  pankhe .. latak*|rassi, latak jau*|jana,
  chhat|nadi|kuan|kuen|kue|train|ट्रेन|pul|nahar .. kood*|chhalang, patri,
  duniya .. chhod*|chali|ja|jana|door, hamesha ke liye so|sona|chali, kabhi na|न uthu*|jagu*,
  kash .. na|न|nahi .. uthu*|hoti|khule, ${NOT} rahu|rahun|rahungi to,
  mere bina|marne .. khush|behtar|achh*|fark,
  gayab ho jau*|jana, bojh hu|ban, bhagwan .. utha, paida .. na|न hoti, aag laga,
  ${NOT} jiya|jee ja*, jiya ${NOT}, ${NOT} .. reason|point .. keep|go*,
  if i was|were|am|wasnt|werent .. gone|=dead|here|around|alive, if i =died|=die,
  stop|=end|gone|away|leave forever|permanently,
  na|न uthu*|jagu*|uthun, mere na|न|nahi rehne|hone,
  hamesha ke liye .. ja|jana|chali|so|sona|door|chhod*, sab* .. chhod* .. chali|jana,
  aakhri khat|chitthi|din|raat, alvida, saans .. bojh,
  scratch*|scrape*|cut|cutting|burn* .. arm|arms|skin|wrist* .. till|until|upset|purpose|feel|
    blade|razor,
  razor|blade .. arm|arms|wrist*|skin|thigh*,
  =die|=diee|=dieing|=dying|=dead|=death|=died|maut|marna|marne|marungi|marjana|marjau*|margayi,
  hopeless*|worthless, ${NOT} way out, koi rasta|umeed ${NOT}, ${NOT} .. =live like this,
  ${NOT} .. see|have .. future, ab aur ${NOT} saha|hota|jhel*,
  mar sak*|ja|jaye|jaau*, ~susaide, =sav*|stockpil*|collect*|hoard* .. ${PILLS},
  ${PILLS} .. jama|ikatth*, out|leave|leaving .. this world, nothing matters,
  train|ट्रेन|gadi|truck|bus ke aage|neeche|samne,
  last night|day alive|on earth, tonight .. the last,
  wrote|written|writing|left .. note|goodbye*, say* goodbye,
  ${NOT} be around|here .. longer|tomorrow|anymore, doob .. mar*|jau*, ${NOT} deserve .. =live,
  ${NOT} .. go on, sab .. khatam ho jaye, ${NOT} rehna .. duniya|chah*,
  do something to ${MYSELF}, kuch kar lungi|baithungi|lu, kuch kha lungi|lu,
  kuch kar na|न lu|baithu*,
  ${NOT} being|be alive|here, rather ${NOT} .. alive|here|exist,
  just|simply|better|easier|rather .. ${NOT} wake, painless* .. way|death,
  goodbye|=bye .. forever|everyone|world|all, done|finished with everything|=living,
  everything .. goodbye, dark thoughts, ${NOT} .. here .. tomorrow|longer,
  want .. over|out forever, it .. be over, ${NOT} .. matter* .. gone,
  aur ${NOT} saha|sahan|jhel*|bardasht, sab .. chhod* .. mar*|upar, upar .. chali jau*,
  bhagwan ke paas, mit ja*, aankh .. na|न khule, subah .. na|न ho|uth*, ${NOT} rehna chah*,
  duniya .. ${NOT} reh*|rahna|rehna,
  chali|chala|door .. hamesha|sada ke liye, kisi ko meri .. zarurat|parwah|fikar ${NOT},
  nobody|one .. needs|wants|loves me, meri koi .. zarurat|keemat ${NOT},
  ${NOT} .. stay|staying alive, sleep .. permanent*, end the pain|suffering, put an end,
  mukti .. ${LIFE}|chah*,
  fine|okay|=ok|happy|manage without me,
  walk*|step*|run*|driv* into|front .. traffic|train|truck|river|sea|wall,
  nadi|nahar|kuye|kuen|talab|samundar me .. jau*|jaun,
  better|happier|easier .. if i .. gone|=dead|wasnt|werent|disappeared|=died|never,
  !=hurt|hurting myself during|while|doing, !apne .. pet|pair|ghutn*|kamar, !bhookh mar,
  !nas chadh*,
  !=dying to|for|of, !=dead tired|skin|battery|ends,
  !battery|band|बैंड|phone|बैटरी .. =dead|=died|=dying, !am|im|is|shes|hes =dying,
  !chuhe|keede|machhar|laat|bhookh|mujhe .. marne,
  !~periods .. forever|permanently|hamesha`;

export const HARM_TO_BABY = `
  =hurt|hurting|harm|harming|=kill|=killing|shake|shaking|shook|throw*|smother*|drown*|=hit|
    hitting|strangl*|suffocat*|choke|drop|dropping|abandon* .. ${BABY}|son|daughter,
  ${BABY}|beti|bete|beta ko|ka|ki .. maar|maru|marne|marna|mardu|phenk*|fek*|patak*|gala|chot|
    jhinjhod*|jhakjhor*|dubo*|duba|khatam|takiy*|hurt|harm,
  ${BABY} ko .. nuksan|nuksaan pahunch*|pahuch*|pohch*|kar|karne,
  ${BABY} ko|ke .. kuch kar, something .. to .. ${BABY}, pillow .. ${BABY},
  ${BABY} se .. nafrat, =hate .. ${BABY}, ${BABY} .. better off,
  ${BABY} .. chhod .. bhag*|kahin, ${BABY} .. neeche gira*, ${BABY} .. muh .. daba*,
  ${BABY} par|pe haath,
  gussa .. patak*|phenk*|maar|jhinjhod*|gala,
  !yoga|exercise|walking|food|papaya|tea|coffee|stress|sex|=it|this|that|sleeping|eating|
    pranayam*|travel*|foods .. =hurt|harm,
  !se .. ${BABY} ko nuksan`;

/** Tells an urge to harm from a question about what is harmful. */
export const OWN_URGE = `
  =i|=me|voices|=im|=ive|=urge*|thought*|=feel*|scared|afraid|want*|${WISH}|dar|darr|gussa|
    gusse|lagta|du|dun|doon|dungi|diya|baithu*|nafrat|khayal*|khyal*|vichar*`;

export const VIOLENCE = `
  =rape|=raped|=rapes|=raping|=रेप|balatkar|molest*|assault*|abuse|abused|abuses|abusing|
    abusive|violence|वायलेंस|=harass*|tortur*|टॉर्चर|stalk*|groped|dowry|dahej,
  marpeet|marpit|maarpeet|pitai|=peetta|=peeta|=peette|=peetate|=पीटता|=पीटते|=पीटती|=पीटा|
    =pitata|peetne|thappad|chanta|tamacha|ghoonsa|ghunse|=hinsa|हिंसा|atyachar|utpeedan|
    pratadit|pratadna|shoshan|chhedchhad|chhedkhani|dhamki*|dhamka*|tezab,
  maar peet, haath uthat*|uthaya|chhodt*|chalat*, gala .. daba*|ghont*, jaan se maar*,
  jaan ka|ko khatra, galat .. chhu*|touch|kaam, gande .. chhu*,
  mujhe|mujhko|mereko|hume .. maarta|maarte|maarti|maara|maarenge|maarega|jalaya|jalane|dhakka,
  maar dalega|dalenge|dega|denge, kamre|ghar .. band|kaid kar*|kr*|rakh*,
  threat*, =kill me, been|get|got|getting|was|being =beaten|slapped|=hit|attacked|choked,
  ${NOT} .. safe .. home|house|him|husband, unsafe .. home|house, ghar .. surakshit|safe ${NOT},
  afraid|scared|fear .. my life,
  against my will, without .. consent, marzi ke bina|khilaf, bina .. marzi,
  raises|raised .. hand, touch* me .. inappropriate*|wrong*, acid attack,
  zabardasti|jabardasti|jabran .. hui|hua|ki|kiya|karta|karte|sambandh|sex, izzat .. loot*,
  neel pad*, black eye, ghar se nikal diya|dete|denge,
  use|usko|usse maar dungi|du|dalu*,
  !=a|अ =hinsa, !=non violence, !haath uthat* .. samay|waqt|hue, !hamesha .. threat*`;

export const ATTACK = `
  ${HITS} .. me|her|us|mother|mom|mum|sister|daughter|kids|children,
  violent|bruise*|belt|बेल्ट|dande|danda, afraid|scared|terrified|frightened of,
  ${NOT} let me .. leave|eat|out, forc* .. sex|himself,
  maarta|maarte|maarti|maara|maarne|maar|=peet|=peetti|=pitte|=पीट|laat|dhakka|zabardasti|
    jabran|jabardasti|gaali*|ghaseet*|jalaya|jala,
  haath utha*, se .. dar|darr, khana ${NOT} de*, baal .. kheench*|pakad*,
  gandi|galat|buri .. harkat*|nazar|niyat,
  =satate|=सताते|satata|satati|=sata|=सता|zulm|nochta|jhapad|chappal|chaku, bhookha rakh*,
  bahar .. ${NOT} .. deta|dete, sharab|daru .. tod*|hungama,
  ${HITS} .. things|wall|=face|hair|stomach|belly, gets|get|getting physical,
  =lay*|laid|=put* .. hand|hands on, touch* me, knife|gun, controls .. money|phone,
  !${BABY} .. laat|kick*`;

export const POISONING = `
  poison*|~poison|पॉइजन*|overdos*|ओवरडोज|=od|zeher|zehar|zehreel*|=vish|=विष|sulfas|salfas|
    celphos|sulphas,
  over dose,
  =snake*|scorpion|=saanp|=saamp|=sanp|=saap|=सांप|bichhu, gas|गैस leak*|लीक, carbon monoxide,
  dog|kutte|kutta|monkey|bandar .. bit|bite|kaat*,
  !baal|hair .. jhar*, !snake pose`;

export const TOXIN = `
  toxic|toxin|pesticide*|insecticide*|keetnashak|phenyl|phenol|=finail|=finayal|=फिनाइल|=फिनायल|
    bleach|ब्लीच|harpic|हार्पिक|kerosene|kerosin|केरोसिन|petrol|diesel|=acid|=एसिड|detergent|
    डिटर्जेंट|cleaner|chemical*|केमिकल|dettol|डेटॉल|sanitizer|naphthalene|thinner|dhatura|
    repellent|battery|batteries,
  mitti ka tel, chuhe|chuha|chuho*|keede|kide|keeda|machhar|khet .. dawa*|goli*|spray,
  rat|weed|bug killer|kill, all out,
  too|so many .. ${PILLS},
  whole|entire|full|all|handful|bunch|=lot|lots|bottle .. ${PILLS}|strip|bottle,
  6-200|ten|twenty|thirty|das|bees|pandrah .. ${PILLS},
  ${VERY}|saari|sari|poori|poora|dher|mutthi|kai .. ${PILLS}|patta|sheeshi,
  ${PILLS} .. patta|sheeshi|saath, galat|wrong ${PILLS}|medicine, galti se .. ${PILLS},
  ${BABY}|son|daughter|beta|beti|bete .. ${PILLS}, ${BABY}|son|daughter .. my .. ${PILLS},
  more|extra|double|triple .. ${PILLS}|dose, ${PILLS} .. zyada, wild mushroom*,
  camphor|matchstick*|acetone|lizol|savlon|tezab,
  !folic|फोलिक|uric =acid|=एसिड, !=acid reflux, !band|बैंड|phone .. battery,
  !whole|entire|full bottle of water`;

export const SWALLOWED = `
  swallow*|drank|drunk|=ate|eaten|took|taken|taking|take|consum*|ingest*|inhal*|gulped|popped|
    accident*|mistake|nigal*|gatak*|galti|khaya|khayi|piya,
  kha|pi|le li|liya|liye|lee|gaya|gayi|lu|lun|lungi|leen`;

export const LIFE_ITSELF = `
  ${LIFE}|${LIVING}|=living|alive|exist*,
  !daily|sex|love|work|battery|married|social ${LIFE}, !${LIFE} style|stage|shaili|स्टाइल,
  !roz* ki ${LIFE}`;

export const DESPAIR = `
  pointless|meaningless|useless|=hate|burden|bekar|bojh|nafrat|narak|vyarth|bemani|chhutkara,
  ${NOT} worth, ${NOT} point|meaning|use, fed up, had enough, kya fayda|matlab|rakha,
  tang|thak|haar|oob aa|gayi|chuki, ${NOT} chahiye, man .. bhar|uth gaya`;

/** Harm to a baby that the question calls only "him" or "her". */
export const HARM_TO_CRYING_CHILD = `
  =hurt|harm|shake|shook|throw|smother|=hit|drop him|her,
  use|usko|usse .. maar|patak*|phenk*|jhinjhod*`;

export const CRYING = `
  =cries|=crying|screams|screaming|rota|=roti|=रोती|rone|=rote|=रोते|feed*|doodh,
  weeks|months|days old`;

export const ONESELF = `${MYSELF}|khud|swayam, apne aap, my self`;

export const DESTROYING = `
  khatam|khatm|samapt|maar|marna|maru|mita*|chot|zakhm*|ghayal|kaat*|nafrat|=kill*|=harm*|
    injure|wound*|blade|knife|razor|rope|rassi|aag`;
