import { NOT, PILLS, VERY } from './common';

export const EMERGENCY = `
  emergency|~emergency|इमरजेंसी|ambulance|~ambulance|एम्बुलेंस|एंबुलेंस|=bachao|durghatna|
    एक्सीडेंट|=accident|electrocut*|fracture*|heatstroke,
  am|im|is|shes|hes =dying, going|about to =die, mar rahi|raha hu|hai,
  !battery|band|phone is about|going to =die,
  jaan|pran .. nikal|ja rahi|rahe, nabz|pulse .. ${NOT} mil*|chal*, =no pulse, cold and clammy,
  thande|thanda pad gaye|gaya, save me, halat .. ${VERY} kharab, halat .. gambhir|bigad*,
  electric shock, current|करंट lag*, =badly burn*, buri tarah jal*, jal gaya|gayi, haddi toot*,
  deep cut|wound, loo lag gayi,
  =fever|temperature|temp|bukhar|फीवर .. 103-110|40-43,
  103-110|40-43 .. =fever|bukhar|degree*|डिग्री,
  ${NOT} keep .. down, paani .. ${NOT} .. ruk*|tik*|pach*, ${NOT} stop vomit*|throwing,
  vomit*|ulti* .. ruk*|band ${NOT}, vomit* .. ${NOT} =stop*,
  hear*|hearing voices, awaze*|awazen sunai,
  tabiyat .. ${VERY}|achanak .. bigad*|kharab, khaulta|khaulte|boiling|ubalta .. gir*|spill*|fell,
  scald*|jhulas*, glucometer|ग्लूकोमीटर .. =hi|=lo|=high|=low,
  sugar|शुगर|bp|बीपी|oxygen|ऑक्सीजन .. ${VERY}|dangerously|achanak .. gir*|=low|dropped|crash*,
  sugar|शुगर .. .. kaanp*|kampkamp*|=shak*|trembl*|confus*, hypoglyc*, dangerously,
  sugar|glucose .. 0-3 .. mmol,
  appendi*|अपेंडि* .. dard|pain|burst|phat*,
  hear*|hearing a voice, voice|voices telling me,
  !emergency|इमरजेंसी contracep*|pill*|गोली|goli|fund, !by =accident, !=dying to|for,
  !temperature|temp score .. 40-43, !mood|neend .. halat`;

export const CALF = `calf|pindli|pindali, one|left|right leg, ek pair|taang`;

const PULSE = 'pulse|पल्स|heartbeat|heartrate|dhadkan|nabz|nadi|=hr|=rhr';

export const EXTREME_PULSE = `
  ${PULSE} .. 140-260|20-39, heart|हार्ट rate|beat|रेट .. 140-260|20-39,
  140-260|20-39 bpm|${PULSE},
  !20-39 minute*|min|मिनट|second*|year*|saal|din|day*|week*, !variability .. 20-260,
  !age|at 20-39`;

export const EXERTION = `
  exercis*|workout*|running|run|jog*|gym|cardio|cycling|zumba|daud*|kasrat|vyayam|एक्सरसाइज|hrv,
  baby|babys|fetal heart*,
  boy|girl|ladka|ladki|stairs|seedhi*`;

export const UNBEARABLE = `
  ~unbearable|~excruciating|agony|scream*|writh*|asahniy*|asahaniy*|tadap*,
  ~bardasht|saha|sahan .. ${NOT}|bahar, doubled over, ${NOT} .. stand up|straight`;

/** Without one of these, any severe or sudden pain is a red flag. */
export const EVERYDAY_PAIN_SITE = `
  back|knee*|neck|shoulder*|joint*|leg|legs|feet|heel*|muscle*|tooth*|teeth|kamar|peeth|ghutn*|
    gardan|kandh*|jodo*|pair*|edi|daant,
  ~period|~periods|पीरियड*|mahwari|masik|=mc|menstrua*`;

export const PLEA = `
  urgent*|अर्जेंट|serious|सीरियस|critical|gambhir|sos,
  jaldi|turant|fauran .. madad|help|hospital|aspatal|doctor, help .. quick*|fast|now|immediately,
  something .. very|seriously wrong, kuch ho raha|gaya|jayega, hospital|aspatal le`;

export const BODY_PART = `
  body|head|=face|eye|eyes|mouth|tongue|throat|neck|arm|arms|hand|hands|leg|legs|skin|lips|
    stomach|belly|heart|side|baby|sharir|badan|ang|sir|sar|chehra|aankh*|muh|munh|jeebh|zuban|
    gala|gale|gardan|haath|pair|honth|pet|dil|kaleja|bacha|bachi|neeche`;

export const ACUTE_SIGN = `
  blue|grey|=pale|cold|numb|stiff|limp|swollen|swelling|shaking|twisted|burnt|wound*|injur*|neela|
    neeli|neele|thanda|thande|=sunn|=सुन्न|akad*|tedha|tedhi|sooj*|kaanp*|jal|kat|chot|ghav|
    dheela|ajeeb|strange|weird,
  ${NOT} .. move|moving|feel|open|work*|control, kaam|hil|uth|khul ${NOT}`;

/** The question is refused or unanswered for a reason that is not an emergency. */
export const NON_URGENT_TOPIC = `
  ${PILLS}|dose|=mg|painkiller*|meftal|ibuprofen|cream|injection|report*|रिपोर्ट|test|diagnos*|
    disease|bimari,
  tooth*|teeth|daant|ear|kaan|stain*|clothes|kapd*|donat*|phone|फोन|mobile|laptop|app|ऐप|band|boy|
    girl|ladka|ladke|ladki,
  ghanti|icon|screen|calendar,
  in the wash`;
