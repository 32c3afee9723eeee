/** Devices, brands and entertainment. The format is described in concepts.ts. */
export const PRODUCT_CONCEPTS = {
  phone: `phone mobile smartphone handset cell cellphone
    هاتف هواتف تلفون تليفون موبايل جوال خلوي`,
  device: `device gadget hardware
    جهاز أجهزة`,
  tablet: `tablet tab
    تابلت تاب لوحي`,
  watch: `watch smartwatch wearable iwatch fitness tracker wristwatch
    ساعة ووتش واتش ساعات`,
  smart: `smart
    ذكي سمارت`,
  earbuds: `earbuds earphones headphones headset buds earpods earpiece
    سماعة هيدفون`,
  apple: `apple ios
    آبل`,
  iphone: `iphone i-phone
    آيفون اي-فون`,
  ipad: `ipad
    آيباد اي-باد`,
  airpods: `airpods air-pods airpod
    إيربودز إيربود ايربودس اير-بودز`,
  samsung: `samsung galaxy
    سامسونج سامسونغ جالاكسي جالكسي جلاكسي غالاكسي`,
  xiaomi: `xiaomi redmi
    شاومي ريدمي ردمي شياومي`,
  huawei: `huawei
    هواوي`,
  honor: `honor honour
    هونر أونر هونور`,
  android: `android
    أندرويد`,
  tv: `tv television movie film series channel stream iptv netflix shahid drama cinema shows vod
    episode ott osn cartoon entertainment
    تلفزيون تلفاز فيلم فلم أفلام مسلسل قناة قنوات نتفلكس دراما تي-في حلقات برامج-تلفزيونية ترفيه
    سينما`,
  music: `music song spotify anghami playlist mp3 track album radio singer tunes deezer
    موسيقى أغنية أغاني ميوزك أنغامي طرب ألبوم راديو`,
  listen: `listen hear
    سمع استمع استماع`,
  game: `game gaming gamer play pubg arcade fortnite playstation videogame
    لعبة ألعاب لعب جيمز قيمز ببجي`,
  football: `football soccer match sport league goal nashama world-cup champions fifa laliga
    كرة كورة كرة-قدم فوتبول فطبول مباراة مباريات ماتش دوري منتخب نشامى رياضة أهداف الفيصلي
    كأس-العالم لعبة-المنتخب برشلونة مدريد`,
  book: `book audiobook audio-book ebook novel story podcast reading audible literature narrated
    كتاب كتب رواية قصة قصص بودكاست مسموعة قراءة`,
  social: `social social-media whatsapp facebook fb instagram insta snapchat snap messenger
    twitter telegram chat messaging-apps viber threads
    اجتماعي تواصل سوشال سوشيال ميديا واتساب واتس وتساب واتس-اب فيسبوك فيس فيس-بوك إنستغرام انستا
    انستقرام انستجرام سناب سناب-شات ماسنجر تويتر تلغرام`,
  video: `video youtube tiktok tik-tok reels clip stream
    فيديو فيديوهات يوتيوب تيك-توك مقاطع ريلز`,
  student: `student study school college uni university education learning elearning lecture
    class campus zoom exam academic pupil
    طالب طلاب طلبة دراسة مدرسة مدارس جامعة جامعي تعليم محاضرة توجيهي منصة امتحانات كلية أدرس`,
  night: `night nightly midnight overnight nighttime late-night off-peak nite owl evening
    nocturnal
    ليل ليلي سهر سهرة سهران مسائي فجر`,
  child: `child children kid parental parent teen son daughter parenting minor toddler
    طفل أطفال ولاد أولاد أبناء ابني بنتي صغار أبوية عيال ولادي قاصر`,
  control: `control monitor supervise screen-time
    رقابة راقب تحكم`,
  website: `website site adult porn content inappropriate
    مواقع إباحية محتوى`,
};
