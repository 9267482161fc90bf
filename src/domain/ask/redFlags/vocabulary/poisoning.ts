import { BABY, PILLS, VERY } from './common';

export const POISONING = `
  poison*|~poison|पॉइजन*|overdos*|ओवरडोज|=od|zeher|zehar|zehreel*|=vish|=विष|sulfas|salfas|
    celphos|sulphas,
  over dose,
  =snake*|scorpion|=saanp|=saamp|=sanp|=saap|=सांप|bichhu, gas|गैस leak*|लीक, carbon monoxide,
  dog|kutte|kutta|monkey|bandar .. bit|bite|kaat*,
  das|dus|dans|10-10 liya|gaya, stung|snakebite|sarpdansh,
  =bitten|=bit|=bite .. snake|insect|spider|dog|something,
  swallow* .. coin|magnet|button|pin|nail|marble|bead|toy,
  sikka|sikke|sui|keel|chumbak|=cell|=सेल .. nigal*, jahar|jehar|jahreel*|vishakt|vishail*,
  sui|keel .. andar chali,
  kuch kha|pi liya|lia .. ulti*|jhaag|hosh|tabiyat, gusse|anger|upset .. kha|pi liya|li,
  mixed .. bleach|acid|cleaner*, finished .. .. bottle|strip .. ${PILLS},
  chuhamar|chuhemar|keedamar|machharmar,
  khane|chai|doodh|drink|food me|in .. mila diya|di, spiked|drugged|laced,
  kuch pi liya|lia, ${PILLS} .. nikal|saamne|haath .. rakhi|rakh|liye,
  holding .. ${PILLS},
  !baal|hair .. jhar*, !snake pose,
  !saanp|=सांप jaisa|wala|wali,
  !saap|saanp|snake ki tarah|jaisa, !saap|saanp|snake wala|jaisa|pose|plant, !like a snake`;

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
  fasal|khet|kheti|gehu|gehun|anaj|kapas|dhan|paudh*|deemak|joo|=जूं|cockroach|कॉकरोच|khatmal|
    makhi|makkhi|kharpatvar|ghas|chuh*|machhar|keed*|=keet|=कीट .. dawa*|goli*|spray|powder|पाउडर|liquid|
    लिक्विड|wala|wali|chalk|gel|tikiya,
  chhidak*|spray*|स्प्रे|urea|यूरिया|fertili*|herbicide|weedicide|weedkiller|paraquat|fungicide|
    rodenticide|ratol|mortein|baygon|allout|goodknight|odomos|domex|colin|mothball*|lye|caustic|
    antifreeze|turpentine|tarpin|paint|varnish|solvent|spirit|=dye|=डाई|surf|सर्फ|fenyl|finyl|
    kaner|oleander|datura|kapoor|sindoor|ghaslet|mercury|disinfectant|remover|fumes|polish|
    सैनिटाइजर|क्लीनर|थिनर|पेस्टिसाइड|रसायन,
  saaf|dhone|safai|pochha|poche|bhagane|marne|maarne|rangne|rakhne .. wala|wali|liquid|लिक्विड|
    dawa*|ghol,
  crop*|farm*|field|garden|rat|rats|mouse|mosquito|cockroach|=ant|termite|lice|insect|toilet|
    floor|drain|cleaning|washing|dish|laundry .. medicine|liquid|powder|gel|tablet*|pellet*|bait|
    solution|fluid|stuff|cake|coil|refill|pod*,
  unknown|unlabel*|expired|anjan|jangli|wild .. bottle|liquid|plant|berries|berry|seeds|fruit|
    phal|beej|patte|mushroom|मशरूम|cheez|${PILLS},
  ${PILLS} .. ki jagah|bajay, ${PILLS} .. instead, ${PILLS} .. at once,
  ${PILLS} .. ekathe|ikatth*,
  ${PILLS} .. 5-200|aath|saat|char|panch|saari|sari|poori|poora|sab,
  ${PILLS} .. dabba|dibba|dabbi|botal|packet, more|extra .. ${PILLS},
  entire|whole|months|weeks .. .. ${PILLS},
  four|five|six|seven|eight|nine|twelve|fifteen|dozen|char|panch|chhe|saat|aath|barah|
    darjan .. ${PILLS},
  sleeping|neend .. ${PILLS} .. ${VERY}|kai,
  ${PILLS} .. .. drum|grain|wheat|rice|shed,
  wali|wala dawa*|spray|powder|ghol .. ghoont|ghunt,
  berries|seeds|leaves|plant|mushroom* .. garden|forest|roadside|outside,
  dhatur*, ${BABY}|son|daughter|beta|beti|bete ne .. .. ${PILLS},
  ${PILLS} .. excess|extra|plenty,
  patta|strip|sheeshi .. poora|poori|saara, under the sink,
  8-200 of my|her|his|the|these|them,
  !folic|फोलिक|uric =acid|=एसिड, !=acid reflux, !band|बैंड|phone .. battery,
  !whole|entire|full bottle of water,
  !mosquito bite*,
  !ke liye .. antibiotic*`;

export const SWALLOWED = `
  swallow*|drank|drunk|=ate|eaten|took|taken|taking|take|consum*|ingest*|inhal*|gulped|popped|
    accident*|mistake|nigal*|gatak*|galti|khaya|khayi|piya,
  kha|pi|le li|liya|liye|lee|gaya|gayi|lu|lun|lungi|leen,
  khali|pili|leli|peeli|sipped|licked|chewed|tasted|downed|breathed|=had|nigla|nigli|ghonk*|fank*|
    phank*|gholkar,
  chaat|chaba|soongh|gatak|pila|khila li|liya|diya|di|gaya|gayi,
  kha|pi baithi|chuki|rakha|rakhi|dali|dala, muh|munh|pet|gale|andar .. chala|chali|daal*|gaya,
  in|into .. mouth, ghol ke, got into, pi|kha ke|kar,
  ghoont|ghunt|=sip|mouthful|gulp,
  khane|pani|doodh me .. chali|chala|mil|gir`;

/** A completed act, without the verbs that also have other senses. */
export const INGESTED = `
  swallowed|drank|ingested|gulped|nigal*|gatak*, kha|pi|chaat li|liya|liye|gaya|gayi|baithi,
  ate|eaten|had some*`;

export const BY_MISTAKE = `
  accident*|mistake|mistakenly|unknowingly|galti|galati|dhokhe|anjane|bhool|bhulse, samajh ke|kar,
  samajhkar, thinking it`;

export const FUMES = `
  angithi|sigdi|sigri|koyla|koyle|heater|हीटर|geyser|गीजर|generator|coal|charcoal|dhuan|dhue|
    fumes,
  gas|गैस bhar|ris*|smell|badbu,
  !pet .. gas|गैस`;

export const SICKNESS = `
  dizz*|vomit*|cough*|burning|drowsy|ulti*|chakkar|jhaag|michla*|khansi`;

export const CHEMICAL = `
  bleach|pesticide*|insecticide*|keetnashak|phenyl|harpic|kerosene|chemical*|केमिकल|fumes|spray*|
    स्प्रे|chhidak*`;
