// Each of these lists alternatives for one word, for use inside phrases.
export const NOT = `nahi|na|न|koni|naikhe|nhai|nay|=not|=nt|=no|=never|=cant|=cannot|=couldnt|=dont|=doesnt|=didnt|=isnt|=arent|=wont|
  =wouldnt|=hasnt|=havent|unable|barely|hardly`;
export const VERY = `bahut|bhut|ghano|ghana|ghani|=bahout|zyada|jayda|bohat|kafi|behad|itna|itni|itne|khoob|=अति|atyadhik|atyant|
  adhik|ekdam|ekdum|very|=really|extremely`;
export const SEVERAL = `2-60|do|teen|char|panch|chhe|chhah|saat|aath|nau|das|kai|two|three|four|five|six|seven|eight|
  nine|ten|several|many|few`;
export const PERIOD = `~period|~periods|पीरियड*|पिरियड*|mahwari|mahavari|mahvaari|masik|=mc|एमसी|menses|mensus|=mens|mensis|peeriyad|
  menstrua*|chums`;
export const BABY = `baby|babys|babies|बेबी|bacha|bache|bachi|bacho|bachon|shishu|newborn|navjat|infant|child|kid|
  toddler|fetus|foetus|fetal|foetal|bhrun|munna|munni|nanhi|nanha|nanhe|munne|
  balak|babu|=bby|lalla|bachu|bachwa|=bub|bubba`;
export const RELATIVE = `husband|~husbnd|हसबैंड|hubby|pati|patidev|shauhar|aadmi|mard|gharwala|gharwale|partner|
  boyfriend|=bf|बॉयफ्रेंड|=ex|=he|laws|=law|inlaws|saas|sasu*|devar|jeth*|nanad|father|=dad|
  =papa|=पापा|=pita|pitaji|=पिता|=baap|=बाप|brother|bhai|bhaiya|uncle|chacha|mama|jija*|boss|
  padosi|neighbo*|someone|somebody|=man|kisi|=wo|=woh|=vo|वो|वह|=वे|usne|unhone|unhon*|
  son|=beta|=bete|=बेटा|=बेटे|bahu|mother|=mom|mummy|=maa|=मां|stepfather|stepdad|stepmother|sautel*|
  cousin|relative*|rishtedar*|family|parents|parivar|=they|=his|=him|=mil|=fil|miya|khasam|khavind|
  fiance|mangetar|nandoi|=tau|=ताऊ|fufa|mausa|malik|landlord|teacher|colleague|manager|guy|=men|ladka|ladke|
  gharwalo*|ससुराल*|हस्बैंड|ये|=ye|inhone`;
export const WISH = 'man|mann|dil|ji|ichha|khayal|khyal|vichar|soch*|chah*';
export const PILLS = `pills|tablets|tabs|capsules|medicines|meds|painkillers|paracetamol*|goliya*|goliyan|goli|
  टैबलेट*|dawai*|dawaiya*|dawa|dawaye*|
  antidepress*|sedative*|antibiotics|alprax|metformin|aspirin|ibuprofen|vitamins|
  davai|medicine|medication|tablet|pill|dolo|crocin|combiflam|insulin|syrup|गोलियां|मेडिसिन|पिल्स`;

export const PAIN = `
  pain|pains|paining|painful|painfull|=pian|=aches|=aching|tender|=ached|=hurt|hurts|~hurting|
    =herts|=sore,
  =ache in|on|near,
  dull|an|bad|severe|terrible|chest|head|stomach|tummy|belly|heart|jaw|shoulder|arm =ache,
  dard|drad|dardh|durd|dukh*|peeda|vedna|takleef|taklif|chubh*|=tees|टीस|shool,
  head|stomach|tummy|belly|chest .. killing,
  पेन|पेनफुल|=peer|=पीर|pira|pirata|pirati|darad|=dukh*|कसक|=pen|=pein|=payn|=paine|=ache`;

export const SEVERE = `
  severe|=severre|=sevre|=sivere|सीवियर|सिवियर|अनबेयरेबल|शार्प|severely|sever|~unbearable|
    unbearably|~excruciating|intense|extreme|extremely|worst|~terrible|terribly|~horrible|awful|
    agony|agoni*,
  sharp|stabbing|stabbed|violent|blinding|crippling|insane|killing|=tearing|ripping|knife|knives|
    intolerable|thunderclap,
  scream*|writh*, doubled|doubling|bent|curled over|up|double, 9-10 out of 10, 9-10 10,
  so|=really|very|too =bad|=badly|strong,
  ${NOT} .. stand|walk|move|bear|tolerate|take|straighten|handle|sit, ${NOT} .. get up,
  never .. before|this|such,
  tez|teevra|तीव्र|ghor|bhayankar|bhayanak|bhishan|asahniy*|asahaniy*|asahy*|asehniy*|zabardast|
    khatarnak|janleva|behad|shadid|jordar|chaku|chhuri|=chhura,
  tadap*|tarap*|chhatpata*|cheekh*|=chilla*|=चिल्ला*|karah*|dohri, buri tarah,
  zor|zoro|zoron ka|se|ki, had se, jaan|pran .. nikal*|ja,
  ~bardasht|bardaas|sahan|saha|sehen .. ${NOT}|bahar, ${NOT} .. saha|sahan|~bardasht,
  khadi|khada|chala|chal|utha|uth|hila|hil|seedhi|seedha .. ${NOT}, pehle kabhi,
  kabhi ${NOT} hua, zindagi ka|me,
  thunder*|lightning, =lot pot, mari|mar ja|jaungi|rahi, ro ro, rona aa|nikal*, =crying,
  ${NOT} .. breathe|speak|talk, on the floor, like never, of my life,
  lot rahi|raha, rolling .. pain|floor|bed, ${NOT} .. get off|out, getting worse,
  worse .. hour|minute, badhta|badhti .. ja, pakad ke|kar baith*,
  unbarable|unberable|unbearble|horrendous|horrific|brutal|torture|वर्स्ट|टेरिबल|इंटेंस|भयंकर|
    gazab|bepanah|beintaha|asahay,
  =hell, dam nikal*, maar dal*, bura haal, haal bura|behal, saha|sahi ${NOT} ja*, 8-10 on 10,
  in tears, like anything|crazy|mad,
  itna|itni|aisa|aisi .. dard|marod* .. ki|jaise|jaisa, dard .. itna|aisa .. ki|jaise,
  such .. pain, so much .. that, so painful, on the .. floor, chhoo*|chhune|touch* .. ${NOT},
  ${NOT} .. touch*, kaat|cheer|phaad raha|rahi, being cut|torn|ripped, woke me,
  dard se .. ro|roti|chilla*|bura|mar*|behal, cry|cried|crying .. pain,
  ${NOT} even cough|walk|move|stand|sit|turn|lie,
  teer|bhala|bhale|khanjar|talwar|current|करंट jaisa|jaise|sa,
  !tez chal*|walk*`;

export const MUCH = `${VERY}|=bad|=badly|strong|=lot|lots|bura|bhari, so|too much`;

export const SUDDEN = `
  ~sudden|सडन*|~suddenly|achanak|achank|ekdam|ekdum|ekaek|yakayak, ek dam|dum, out of nowhere,
  all at once, in|within seconds, jhatke se|me, abrupt*|achaanak|अचानक|ekbaek, dekhte dekhte`;

export const SWELLING = `swell*|swollen|swolen|puffy|puffed|sujan|sooj|sooja|sooji|sooje`;

export const FEVER = `
  =fever|feverish|फीवर|bukhar|jwar|chills, running a temperature, burning up,
  badan|sharir .. tap raha`;

export const VOMITING = `vomit*|=puk*|ulti|ultiya*|ultiyan|वोमिट*, throw*|threw up`;

export const DIZZINESS = `
  dizz*|giddy|giddiness|lightheaded|woozy|chakkar|chakrana, light headed, sir|sar .. ghoom*,
  room|head|everything .. spin*,
  !ke chakkar,
  !=चक्र|=chakra|=chakr`;

export const FELL = `
  =fell|=fallen|=slipped|tripped|gir|giri|gira|gire|girkar|girke|girne|girte|girti|fisal*|
    ludhak*|dhadam,
  had|took a =fall, =fall|falling down,
  dropped|crumpled|slumped|toppled .. floor|ground|over, went down like, =hit the floor|ground,
  was|myself on the floor|ground,
  dropped like, i|she|he|just|suddenly dropped down|suddenly,
  neeche|zameen|farsh .. padi|pada thi|tha|mili|hai,
  dher ho, landed on, tumbl*,
  padli|padle,
  !=fell|=fallen asleep|sick|ill|pregnant, !=fell|=fallen to|by|below|from 0-999,
  !baal|hair|score|स्कोर|vajan|weight|hrv .. =fell|gir*,
  !pani|paani|khoon|doodh|neend|energy|level|bp|बीपी|sugar|oxygen|spo2|mood|temperature|phone|
    फोन .. =fell|gir|giri|gira|girne|girta|girti,
  !pose|balance|asana|aasan .. falling|girti|gir,
  !band|बैंड gir*|=fell,
  !vrikshasan*|tree|balance|बैलेंस|santulan .. .. girti|falling, !vrikshasan*|tree .. .. .. gir jati`;
