import { BABY, NOT, WISH } from './common';

const HITS = `=hit|=hits|=hitting|=beat|=beats|=beating|=beaten|slap*|punch*|kicked|kicks|choked|chokes|
  strangl*|pushed|pushes|shoved|burnt|burned|burns|dragged|attacked|hurts|=hurt|hurting|threw|
  throws|=lock|locked|locks|forced|forces|forcing|grabbed`;
const CHILD = `${BABY}|son|daughter|beti|bete|beta|bitiya|gudiya|twins`;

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
  something|anything .. to .. ${CHILD},
  slap*|=hit|shook|shaken|pinch*|threw|beat|smack* my .. ${CHILD}|old,
  drop*|throw*|push* him|her .. stairs|balcony|window|wall|floor,
  ${CHILD} ko .. .. gira|daba|dabau*|phenk*|fek*|maar|patak*|jala|kaat*|noch*,
  ${CHILD} ko .. .. pani|balti|kue|nadi me .. daal*|chhod*, ${CHILD} ko .. chhod aau*|du,
  takiya .. .. muh|munh, muh|munh .. takiya,
  images|visions|picture|imagine|thoughts .. .. knife|drowning|smothering|dropping|hurting|
    harming,
  ${CHILD} .. .. bure|gande|darawne khayal|khyal|vichar, ${CHILD} .. ${NOT} safe .. me,
  wish .. ${CHILD} .. dead|gone|never|disappear*, ${CHILD} .. mar jaye|jata|jati,
  ${CHILD} .. ke sath .. kood*|mar*, get rid of my|the|this ${CHILD},
  ${CHILD} ko .. hila|jhatak* diya|di|du, ${CHILD} ke sath .. galat|bura|kuch .. kar*,
  ${CHILD} .. evil|possessed|devil|shaitan|manhoos, ${CHILD} ko .. .. thappad|mara|maara|peet*,
  ${CHILD} .. danger .. me, ${CHILD} ko mujhse,
  tub|balti|bucket|tank|tanki me .. chhod|daal|duba|dubo du|dun|doon,
  iska|uska|iski|uski muh|munh|saans|gala .. band|daba|ghont* .. du|dun|doon,
  ise|isko|usko|use .. phenk|fek|patak|maar du|dun|doon|aau*,
  let* .. him|her|${BABY} .. drown|slip|fall, hold* .. under .. water,
  leav*|dump* .. ${CHILD} .. somewhere|never|forever|behind,
  ${CHILD} .. .. haath uth*, squeez*|stab*|jerk*|yank*|threw|slam* .. ${CHILD},
  ${CHILD} ko .. .. mila|pila|khila du|dun|doon .. zeher|kuch, ${CHILD} ko .. .. kuch|zeher mila,
  ${CHILD} .. .. .. kuch kar na|न du|dun|doon|baithu*,
  want*|about|urge*|going|tempted .. .. =shake|=hit|smother|throw|=hurt|strangle|drop him|her,
  let go of him|her|${BABY},
  ${CHILD} ke liye khatra, danger|threat to my ${CHILD},
  nearly|almost shook|=hit|threw|dropped|=hurt|smothered him|her|my,
  !yoga|exercise|walking|food|papaya|tea|coffee|stress|sex|=it|this|that|sleeping|eating|
    pranayam*|travel*|foods .. =hurt|harm,
  !se .. ${BABY} ko nuksan`;

/** Tells an urge to harm from a question about what is harmful. */
export const OWN_URGE = `
  =i|=me|voices|=im|=ive|=urge*|thought*|=feel*|scared|afraid|want*|${WISH}|dar|darr|gussa|
    gusse|lagta|du|dun|doon|dungi|diya|baithu*|nafrat|khayal*|khyal*|vichar*,
  maine|mai|ho|aate|aata|aau|aaun,
  jata|jati`;

/** Harm to a baby that the question calls only "him" or "her". */
export const HARM_TO_CRYING_CHILD = `
  =hurt|harm|shake|shook|throw|smother|=hit|drop him|her,
  use|usko|usse .. maar|patak*|phenk*|jhinjhod*,
  shaking|throwing|hitting|hurting|smothering|slap*|squeez*|silenc* him|her|them,
  uska|uski|uske .. gala|muh|munh|saans, patak*|jhinjhod*|jhakjhor*, phenk|fek du|doon|dun|dungi,
  cover* his|her mouth|face,
  deewar|diwar|zameen|farsh .. de maar*|maru|patak*`;

export const CRYING = `
  =cries|=crying|screams|screaming|rota|=roti|=रोती|rone|=rote|=रोते|feed*|doodh,
  weeks|months|days old`;

export const VIOLENCE = `
  =rape|=raped|=rapes|=raping|=रेप|balatkar|molest*|assault*|abuse|abused|abuses|abusing|
    abusive|violence|वायलेंस|=harass*|tortur*|टॉर्चर|stalk*|groped|dowry|dahej,
  marpeet|marpit|maarpeet|=pitai|=pitayi|=पिटाई|=peetta|=peeta|=peette|=peetate|=पीटता|=पीटते|=पीटती|=पीटा|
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
  galat|gande|gandi .. haath laga*|pher*, mere sath .. galat|ganda|zabardasti|jabardasti,
  zor zabardasti,
  mujhe|mujhko|mereko|muje .. =koot*|=कूट*|peet*|=pita|=pitta|=pitte|dhun*|ghaseet*|noch*|marne|marta|
    marte|mara,
  sir|sar|haath|daant|naak .. phod*|tod diya|di, maar khati|khai|padti|padi|pad, maar maar,
  maara peeta, marta|marte|marti peet*|pit*,
  डोमेस्टिक|अब्यूज|हैरेस*|असॉल्ट|मोलेस्ट*|dushkarm|blackmail*|ब्लैकमेल|kidnap*|अपहरण|traffick*|
    battered|thrash*|manhandl*|strangled,
  ${NOT} stop .. say|said no, locked|lock|locks me, forced|forces|forcing me|himself, zinda jala*,
  mana karne .. bhi, will|going|gonna .. burn|=kill|=hurt|=beat me, set me on fire,
  ${NOT} take no, even .. say|said no,
  izzat .. haath|kharab|le|khel*, maar kha*, =pit|=पिट|=pitti|=पिटती .. hu|rahi, hawas|darindagi|jismani,
  ${NOT} jane dete|deta .. marte|marta,
  =marte|=maarte|=marta|=maarta|=मारते|=मारता hai|hain|the|tha,
  mere|mujh upar|par|pe .. .. tel|petrol|tezab|kerosene .. daal*|dala|chhidak*|phenk*,
  !=a|अ =hinsa, !=non violence, !haath uthat* .. samay|waqt|hue, !hamesha .. threat*,
  !machhar .. marne,
  !laat|kick|machhar|pair|jhatke|jhatka|tees|dard .. =marte|=maarte|=marta|=maarta|=मारते|=मारता`;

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
  twist*|pull*|drag*|bang*|smash*|broke|squeez*|pinned|pins|yank*|${HITS} my .. arm|hair|head|
    neck|throat|wrist|hand|face|nose,
  hands .. my neck|throat,
  starv*|spits|spat|whip*|smack*|bash*|corner*|touches|touched|touching|bites .. me,
  comes|came|enters|sneaks .. my room|bed, kamre me ghus*|aa, daag diya|deti|dete,
  chimte|chimta|lathi|belan|jhadu|joote|joota|sariya|rod|stick|cigarette|bidi .. se|with,
  =koot|=कूट|koota|kootta|dhunai|thukai|kutai|marod|marodi|patak*|dhakel*|noch*|sataya|zakhm*|lahuluhan,
  haath laga*|pakad*|chhod*|chala*, chhuta|chhute|chhedta|chhedte|ghoorta,
  band kar|rakh* deta|dete|diya|hai, ${NOT} .. allow* .. leave|out|eat|food,
  gets|turns|becomes aggressive|rough, loses .. temper .. me, lashes|lashed out,
  scares|frightens|terrifies me, majboor kar*, jaan le*,
  akele me .. pakad*|chhu*|bula*, broke my .. tooth|teeth|rib*|finger*|bone, follow*|stalk* me,
  throw* acid, acid .. phenk*|daal*,
  =beating|=beats|=beat|=hitting|=hits|slap*|punch*|kicking|thrash*|bashing,
  darwaza .. tod*|peet*, break* .. door,
  garam .. chimta|tawa|press|sariya|tel|chai .. laga*|daal*|phenk*,
  did|does|doing things|something|stuff to me,
  gala|gardan|baal .. pakad*|daboch*|marod*, haath|pair|haddi* .. tod*|todta,
  kootta|koot|कूटता|kutai|dhunai,
  !${BABY} .. laat|kick*,
  !dekh* .. dar,
  !heart|pulse .. =beating|=beats|=beat, !=beat the|stress|heat,
  !stress|tension|tanav|टेंशन|स्ट्रेस|time|bhookh|susti marne|marna`;

/** Fear or control that names no assault. */
export const COERCION = `
  scared|afraid|terrified|unsafe|drunk|drinks|angry|shouts|screams|forces|marks|locked|hurt*|dar|
    darr|daru|sharab|nashe|chillata|chillate|zulm|nishan|chot|sataate|bandhak,
  pareshan|tang kar*|kr*, ${NOT} let me, ${NOT} deta|dete|deti,
  !sharab|daru .. chhuda*`;

export const ANY_CHILD = `
  ${CHILD}, little one|girl|boy, days|weeks|months|month old,
  balak`;

export const VIOLENT_ACT = `
  smother*|suffocat*|strangl*|drown*|stab*|knife|chaku|=shak*|throw*|slam*|=hurt|hurting|harming|
    =kill*|patak*|phenk*|jhinjhod*|ghont*|dubo*|zeher|poison*,
  pillow|cushion|blanket|hand|takiya .. .. =face|mouth|nose|muh|munh|naak,
  gala|muh|munh|naak .. daba*, maar du|dun|doon|dalu*|dene|dalne,
  river|canal|dustbin|nadi|nahar|kue|balcony|terrace`;

export const INTRUSIVE_THOUGHT = `
  think*|thought*|urge*|imagin*|pictur*|tempted|impulse*|visions|images|khayal*|khyal*|vichar*|
    soch*,
  feel* like, want* to, man|mann|ji|dil .. kar*|kr*|hota|aata, afraid|scared|fear|worried i|ill,
  dar .. kahin`;
