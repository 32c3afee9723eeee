const ENGLISH = `a about actually after again ago all almost already also always am an and any anymore
  anyone anything are around as ask at available away back be because been before being between
  both but by can could current did do does doing done during each even ever every everything
  few find first for from get go goes going good had happen happened has have having he hello her here
  hey hi him his how i if ill im in into is it its ive just keep keeps kindly know let like list
  little look looking lot made make many may me mine much must my myself need needed needs next now
  of off ok on once one onto or our out over own people please pls possible put quickly really
  right said same say says see seems she should show shows since so some something soon sure take
  tell than thank thanks that the their them then there these they thing things think this those
  though through time to today tomorrow too tried try trying turn under until up us use using usual
  very via view wanna want wanted was we well went were what whats which while who whole will with
  work working works would yes yesterday yet you your`;

const STANDARD_ARABIC = `أثناء أحتاج أحصل إذا أرجو أريد أستطيع أعرف أفعل إلى أن أنا أو أي أيضا
  ال الآن التي الذي ب بعد بعض به بها تعمل تم جدا جميع حاول حتى حل الحل حصول خلال ذلك رؤية عبر على عليه عن عند
  غدا فقط في فيه فيها قبل قد كان كانت كل كيف كيفية ل لدي لكن له لو لي ماذا مع معرفة من منذ هذا هذه
  هل هنا هناك هو هي و يا يجب يعمل يكون يمكن يمكنني يوجد استخدام استخدم أستعمل`;

const DIALECT = `أبغى أحط إحنا أروح أسوي أشوف إشي أعمل أقدر إلي اللي إلكم إنه إنو إني ايش بد بدنا بده بدو
  بدي بدها بس بشتغل بتشتغل بيشتغل بزبط بيزبط بصير بيصير بعرف بعمل بقدر بكرة بنفع تاع تبع تبعي تبعتي
  تبعكم جاي حاب حابب حط حطيت خلي راضي راضية رايح زبط زابط زي سمحت شغال شو شوي شي صار صارلي طالع
  طلع طلعت بطلع طيب ع عال عايز عشان علشان عم عندكم عندكو عندنا عندي عنا كتير كثير كمان لأي لل لما
  مبارح مرحبا معي ممكن مني مين هاد هاي هسا هسه هلا هون هيك وأنا ولا يشتغل يعني لازم محتاج مرة أجيب أطلع`;

// These are too short to transliterate reliably.
const ARABIZI = `3a 3al 3ala 3an al ana bade badi bas bde bdi bedi bel bi bidi el fe fee fi had
  hai il keef kif lal lel lil ma3 men mn sho shoo shu wa w ya`;

/** Words that do not tell one catalog item from another. */
export const STOP_WORDS = [ENGLISH, STANDARD_ARABIC, DIALECT, ARABIZI].join(' ');
