/** A name in Arabic and in the Latin spelling that a bank might print. */
export interface NamePart {
  arabic: string;
  latin: string;
}

function parseNameParts(text: string): NamePart[] {
  return text.split(',').map((pair) => {
    const [arabic = '', latin = ''] = pair.trim().split('=');
    return { arabic, latin };
  });
}

export const MALE_NAMES = parseNameParts(`
  محمد=MOHAMMAD, أحمد=AHMAD, محمود=MAHMOUD, خالد=KHALED, يوسف=YOUSEF, عمر=OMAR, علي=ALI, إبراهيم=IBRAHIM,
  عبد الله=ABDALLAH, سامي=SAMI, رامي=RAMI, ماهر=MAHER, طارق=TAREQ, زياد=ZIAD, باسل=BASEL, نادر=NADER,
  وليد=WALEED, هاني=HANI, فادي=FADI, مازن=MAZEN, أنس=ANAS, بلال=BILAL, جمال=JAMAL, حسام=HUSAM, رائد=RAED,
  سعيد=SAEED, شادي=SHADI, عادل=ADEL, عماد=EMAD, غسان=GHASSAN, فراس=FIRAS, كريم=KAREEM, لؤي=LOAI,
  مراد=MURAD, نبيل=NABIL, وسيم=WASEEM, ياسر=YASER, عبد الرحمن=ABDELRAHMAN, مصطفى=MUSTAFA, جورج=GEORGE`);

export const FEMALE_NAMES = parseNameParts(`
  هبة=HEBA, لينا=LINA, دعاء=DOAA, سارة=SARA, مريم=MARIAM, رنا=RANA, آية=AYA, دينا=DINA, ريم=REEM,
  سلمى=SALMA, شيرين=SHIREEN, عبير=ABEER, غادة=GHADA, فاطمة=FATIMA, ليلى=LAILA, منى=MONA, نادية=NADIA,
  هديل=HADEEL, وفاء=WAFAA, ياسمين=YASMEEN, أسماء=ASMAA, بيسان=BISAN, تالا=TALA, حنان=HANAN, رغد=RAGHAD`);

export const FAMILY_NAMES = parseNameParts(`
  خليل=KHALIL, منصور=MANSOUR, صالح=SALEH, ناصر=NASER, حمدان=HAMDAN, النجار=ALNAJJAR, الخطيب=ALKHATIB,
  عودة=ODEH, سليم=SALIM, الحداد=ALHADDAD, شاهين=SHAHEEN, جابر=JABER, درويش=DARWISH, عوض=AWAD,
  بركات=BARAKAT, زيدان=ZIDAN, الصباغ=ALSABBAGH, قاسم=QASEM, عثمان=OTHMAN, رمضان=RAMADAN, سرحان=SARHAN,
  طه=TAHA, عيسى=ISSA, غانم=GHANEM, فارس=FARES, كنعان=KANAAN, مرعي=MAREI, نصار=NASSAR, هلال=HILAL,
  ياسين=YASIN, أبو زيد=ABUZAID, أبو سالم=ABUSALEM, العطار=ALATTAR, الخياط=ALKHAYYAT, الدباغ=ALDABBAGH,
  بدران=BADRAN, جبر=JABR, حجازي=HIJAZI, خضر=KHADER, دراغمة=DARAGHMEH, رضوان=RADWAN, زهران=ZAHRAN,
  سمارة=SAMARA, شحادة=SHEHADEH, صبري=SABRI, ضاهر=DAHER, طوقان=TOUQAN, عابد=ABED, عرفات=ARAFAT,
  فرحات=FARHAT, قنديل=QANDIL, كمال=KAMAL, لطفي=LUTFI, مطر=MATAR, نوفل=NOFAL, وهدان=WAHDAN, يونس=YOUNIS,
  التميمي=ALTAMIMI, الجعبري=ALJABARI, الريماوي=ALRIMAWI, السعدي=ALSAADI, الشريف=ALSHARIF, العمري=ALOMARI,
  القاضي=ALQADI, الكيلاني=ALKILANI, النابلسي=ALNABULSI, اليافي=ALYAFI, بشارات=BSHARAT, جرادات=JARADAT,
  حنني=HANANI, خوري=KHOURY, دويكات=DWEIKAT, زغير=ZGHAYER, سلهب=SALHAB, شلبي=SHALABI, صوالحة=SAWALHA,
  عساف=ASSAF, قطب=QUTOB, ملحم=MELHEM, نزال=NAZZAL`);
