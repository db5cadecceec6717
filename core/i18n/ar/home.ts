export const home = {
  earlierMonth: 'لا حركة بعد في %{month}. نعرض آخر شهر فيه حركة.',
  totals: {
    collected: 'المحصَّل',
    collectedShare: '%{percent} من المبيعات',
  },
  collection: {
    title: 'التحصيل من كل الأشهر',
    debtors: {
      zero: 'لا متبقي على أحد',
      one: 'لك عند زبون واحد',
      two: 'لك عند زبونين',
      few: 'لك عند %{count} زبائن',
      many: 'لك عند %{count} زبونًا',
      other: 'لك عند %{count} زبون',
    },
  },
  suggestions: {
    title: {
      zero: 'لا اقتراحات',
      one: 'اقتراح واحد بانتظارك',
      two: 'اقتراحان بانتظارك',
      few: '%{count} اقتراحات بانتظارك',
      many: '%{count} اقتراحًا بانتظارك',
      other: '%{count} اقتراح بانتظارك',
    },
    subtitle: 'أكّدها قبل أن تذكّر الزبائن',
  },
  statement: {
    title: 'كشف البنك يصل حتى %{date}',
    subtitle: 'استورد كشفًا أحدث',
    noneSubtitle: 'لتعرف من حوّل ومن لم يحوّل',
  },
  firstSteps: {
    title: 'اعرف من دفع ومن لم يدفع',
    subtitle: 'ثلاث خطوات، وكلها تعمل دون إنترنت.',
    newSale: {
      title: 'سجّل مبيعاتك',
      message: 'يكفي المبلغ واسم الزبون. عندك ملف إكسل؟ استورده في الخطوة التالية.',
    },
    import: { title: 'استورد ملفاتك', message: 'كشف البنك، وملف المبيعات إن كان عندك.' },
    reconcile: { title: 'طابِق بلمسة واحدة', message: 'نربط كل حوالة بفاتورتها، وتعرف من بقي عليه.' },
  },
};
