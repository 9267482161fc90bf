/** Dropped before phrases are looked up, so "sir me bahut dard" reads as "sir dard". */
export const PARTICLES = `
  a an the of for and very really ka ki ke k ko se me mein mai main m ne
  bhi bahut bohot bahot bhot bht bilkul sa si का की के को से में मे मैं ने
  भी ही बहुत बिल्कुल बिलकुल सा सी
`;

/**
 * Removed before the particles, which alone tell these from a term: "kaam ke
 * chakkar me" is not dizziness, and "hi" inside a sentence is not a greeting.
 */
export const PARTICLE_IDIOMS =
  / (ke?|के) (chakk?[ae]r|चक्कर) (me?|mein|mai|में|मे)(?= |$)| hi(?= )/g;

/** May stand inside a phrase, so "baal zyada jhad" reads as "baal jhad". */
export const INSERTED_WORDS = `
  i my some always been is are keeps getting hi kaise kab kyu zyada
  hamesha roz aksar thoda abhi ab tak aajkal kafi baar thik achhe achanak
  kitni khul khulkar puri poori properly mostly still
`;

/** Common words that say nothing about the topic and are not counted as unknown. */
export const NEUTRAL_WORDS = `
  i im ive id you your we us she her he his it its they them this that
  these those there here is are am was were be been being do does doing
  done have has had having will would could may might must shall what
  whats which who whom whose where how if or but because as at by on with
  from about into over under up down out off than then also just only even
  still ever all any some every each both few more most many lot lots
  little bit other another same such so get gets getting got make makes
  making made take takes taking go goes going come comes coming keep keeps
  give gives feel feels feeling felt seem seems look looks like say says
  said ask please pls plz kindly suggest recommend advice advise guide
  show teach help helps helpful deal manage handle reduce relieve relief
  ease fix cure treat control prevent rid remedy remedies solution way
  ways method technique thing things something anything everything nothing
  good best bad worse right correct proper properly easy simple simply
  gentle quick quickly natural naturally home daily day days everyday week
  weeks month months year years time times minute minutes lately recently
  usually sometimes constantly during while since until around through
  without woman women lady ladies female mother mom mum mummy sister
  friend husband family person people myself problem problems issue issues
  trouble question information info idea important necessary possible true
  really actually work working office job life old new long short small
  big whole full hard difficult difference between type types kind list
  source sources option options happen happens stay follow apply per one
  two three four five six ten s t d ll ve re th st nd rd yes mam maam
  madam dear according effect role basics basic cup cups number
  value to in too well poor wait pause nose carry within process fall
  touch figure fewer quite coarse bald linked harsh cooling soaking
  blocked fitting threading carrying touching motion bend become place
  share anyone empty growing light standing compared restart tap half
  second blue cool maintain support cope overcome lose losing gain cut
  worth versus vs called term word detail details brief overview indian
  desi traditional nearly raising pulling strains lasting lasted headed
  marks set slip ceiling once order future medical finished mouth

  hai h hain he hu hun hoon ho hota hoti hote hona hone hua hui hue tha
  thi thee raha rahi rahe rha rhi rhe rehta rehti rehte rahta rahti rehna
  rahna gaya gayi gaye gya gyi jata jati jate jaye jana ja jaa aa aata
  aati aate aaya aayi aaye aana aane kar kare karen karein karu karun karo
  karna karne karni karta karti karte karke kiya kiye kijiye kre kru kro
  krna krne lag lagta lagti lagte laga lagi lage lagne lagna le lu lun
  lena lene leni leti lete liya liye lie de du dena dene deta deti diya do
  dijiye pa pati pau paye mil mile milta milti milte milega milenge rakhe
  rakhu rakhna rakhne rakh padta padti pade chal chalta chale bata batao
  bataye bataiye btao batana bolo kya kyaa kaise kese kaisa kaisi kaun kon
  kaunsa konsa kaunsi konsi kaunse konse kis kise kisko kisi kahan kaha
  koi kuch kuchh sab sabse sara sare saara har ek char aur or ya par pe
  per lekin magar agar to toh tab jab jo jis jisse ye yeh yah wo woh vo is
  us iska iski iske isse isme ise uska uske usse in un mujhe muje mujhko
  mujhse hum hame humein hamara aap aapka tum apna apni apne khud ji didi
  behen maa saas ghar gharelu nuskha nuskhe upaay ilaj ilaaj upchar tarika
  tarike tareeka vidhi rahat aaram chhutkara door dur theek thik sahi
  achha acha accha achhi achi achhe ache bura buri thoda thodi thode itna
  itni aisa aisi aise jaisa jaise wala wali wale din dino roz roj rozana
  rojana hafte hafta saal samay waqt baar bar aajkal kal
  kabhi aksar phir fir tak sath saath bina andar bahar upar taraf dauran
  bhar pura puri poora pure sirf bas kaam baat bare baare cheez cheeze
  chij dikkat pareshani pareshan samasya madad salah jankari sawal mahila
  mahilao mahilaon aurat aurato log logo zindagi jeevan rozmarra palan
  apnaye apnana asar fark prakar tarah hisab anusar mahatva aasaan saral
  sach naya nayi chahta dikhao dikha mehsus mahsus ban bane banaye bachav
  kaabu kabu kehte kahte paise wahi sari jaldi halka halki halke kharab
  istemal zyadatar kai ab taki lagatar dheere kyunki chhota chhoti bada
  badi lamba dekh dekhna dekhne samajh chalna chalne chali chalana chalti
  bache bachne laane lane chalega chalegi beech naukri shaadi karati
  turant bhige zara seedha seedhi sidha sambhale sambhalu jyadatar isliye
  jaisi waise vishay sujhav batayein bataen samjha kijie karoon ghatega
  ghataye ghatane cheezein chize nikalte nikalti nikale rakhein rahu rahun
  rahein kamre purana purani zor jor kahani ate ata ati dusre unko tay
  lagaye mahino padarth maine payi baithti baithe paanch saheli

  काम बात बारे लोग पति पाती पाता पड़ता पड़ती पड़े पड़ पर है हैं हूं हो था
  थी थे या यह ये वह वो इस उस इन उन तो जो और एक दो तीन चार दिन बार साल सास
  आसान आराम कल मां माँ ले लें लूं दे दें दूं कर करें करूं रहा रही रहे आ
  आता आती आते आए आना जा जाता जाती जाते जाए सब हर घर दूर सही ठीक बस भर तक
  साथ जी हम आप क्या कैसे कौन कुछ कोई लिए टाइम टिप्स प्लीज प्रॉब्लम कंट्रोल
  ऑफिस बन बने बनी चल बता पास सारा सारे पूरा पूरी मिल मिले मत वाला वाली
  वाले दम मल उसे कहां कहते तब देता वही पैसे सारी माना शक्ति बल देखते दिखती
  सिकाई कहता खोना अच्छा अच्छी अच्छे आपको आपके इससे कि बचें बचे मैनेज टिप
  नेचुरल नैचुरल बेस्ट डेली लेवल प्रोब्लम इश्यू हेल्प चीजें चीज चीजों उपचार
  कृपया कमरे पलकें टिकता छुट्टी मैक्स कहानी महीनों छह घटाएं घटाऊं पदार्थ
  कप पांच
  tarikh तारीख count far able continue expect lagenge batate बताते lagau
  लगाऊं aayega aayegi आएगा आएगी lekar kehlata bol khade logs bolti kehti
  kahti hisaab koi bataiye please kindly really mostly generally wanted
  wondering someone anybody normally apne apna dhona धो letne लेटने
  banti बनती banau बनाऊं parts different anban
  पिता student hostel canteen college commute fixed yet terrible लौटे
  laute lautega bartan बर्तन dhote धोते bitaye tbh lol btao plz ok mam
  mtlb
  resting hugging wet drenched knot chhat छत till see end page lying side
  throat gale गले hath हाथ sit stand sound noise own dono दोनों batata
  बताता bolte bolne rehne jisme kriya stuff fine मिनट aadha आधा chuki lega
  लेता put hand doc ears cabbage alone mix jumps quietly badly came
  further several tiny jayega jayegi padega padegi dikhata dikhta hissa
  kin किन सत्तू sattu aake di thanda thandi thande ठंडा ठंडी ठंडे did
  found beginning overnight waha honge comfortable तीस tees strength ages
  तंग इनमें inme हिस्सों hisso ठाक दर thread मुड़ी दायां बीस बी pauses mud
  pus छठे हिल hil scary फिट super hers सोचा फट छूते सुनाता fool उठाने
  uthane उठाते jawab dega degi dege yaha yahan idhar udhar unki unka unke
  uski inka inki bhabhi nanad bua mausi dadi nani amma baje moment hits
  changes alawa wagera vagairah sun suna sunte padha bola boli
  puchna poochna janna jaanna samajhna samjhna chahungi sakoon lagega
  lagegi hoke hokar rehkar jakar aakar dekar milegi mila mili milna milne
  rakha rakhi rakhte rakhti rakhta diye li bana bani banna banne dikhte
  dikhe dikhti yani vaise shayad zarur jarur bilkul lagbhag kareeb
  jitna jitni utna utni kinhe kinko kisme kisse jinme sabko sabki heard
  told asked read wonder wondered curious noticed notice showing shows
  shown seeing saw seen gave given went gone using used tried supposed
  meant exactly basically probably maybe perhaps kinda sort pretty rather
  though although however otherwise anyway else already again away along
  whenever whatever wherever either neither whether behind beyond towards
  across against among
  wedding guests`;
