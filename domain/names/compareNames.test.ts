import { compareNames, parseCustomerName } from './compareNames';
import { tokenize } from './tokenize';

describe('compareNames', () => {
  test.each([
    ['same', 'احمد خليل', 'أحمد خليل'],
    ['same', 'احمد سعيد حسن خليل', 'أحمد خليل'],
    ['same', 'احمد سعيد حسن خليل', 'أحمد سعيد خليل'],
    ['same', 'احمد خليل', 'أحمد سعيد خليل'],
    ['same', 'احمد بن سعيد خليل', 'أحمد سعيد خليل'],
    ['same', 'هبه عمر علي النابلسي', 'هبة النابلسي رام الله'],
    ['same', 'احمد سعيد حسن خليل', 'الحاج أحمد خليل'],
    ['same', 'محمد', 'محمد'],
    ['same', 'SAMI A. YOUSEF', 'Sami Yousef'],
    ['sound', 'SAMI OMAR ALI YOUSEF', 'سامي يوسف'],
    ['sound', 'سامي عمر علي يوسف', 'Sami Yousef'],
    ['similar', 'هبه عمر علي النابلسي', 'هبة النابلي'],
    ['similar', 'احمد سعيد', 'أحمد سعيد خليل'],
    ['similar', 'احمد سعيد حسن خليل', 'أحمد حسن خليل'],
    ['given', 'محمد سعيد حسن خليل', 'محمد'],
    ['given', 'محمد سعيد حسن خليل', 'محمد سعيد'],
    ['given', 'SAMI YOUSEF', 'سامي'],
    ['kunya', 'محمد سعيد حسن خليل', 'أبو رامي خليل'],
    ['kunya', 'هبه عمر علي خليل', 'أم رامي خليل'],
    ['closeRelative', 'رامي محمد سعيد خليل', 'محمد خليل'],
    ['closeRelative', 'محمود خليل', 'محمد خليل'],
    ['family', 'هبه عمر علي خليل', 'محمد خليل'],
    ['family', 'احمد عمر علي خليل', 'أحمد سعيد خليل'],
    ['similarFamily', 'رامي عمر علي النابلسي', 'هبة النابلي'],
    ['namesake', 'احمد سعيد حسن منصور', 'أحمد خليل'],
    ['none', 'خليل احمد', 'سامي يوسف'],
    ['none', 'رامي خليل', 'أم رامي'],
    ['none', 'احمد خليل', '123'],
  ])('finds the relation %s between the payer %s and the customer %s', (relation, payer, customer) => {
    const payerWords = tokenize(payer).map((token) => token.word);

    expect(compareNames(payerWords, parseCustomerName(customer)).relation).toBe(relation);
  });
});
