export const sales = {
  newSale: 'بيع جديد',
  unknownCustomer: 'زبون لم يصل بعد',
  remaining: 'بقي %{amount}',
  ageBands: { withinWeek: 'حتى أسبوع', withinMonth: 'حتى شهر', older: 'أكثر من شهر' },
};
