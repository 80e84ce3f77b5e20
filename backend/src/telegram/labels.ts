import type { Division, ExpenseCategory, Language } from '@toshdaftar/domain';

interface Labels {
  testMessage: string;
  monthlyReport: string;
  total: string;
  income: string;
  expenses: string;
  wages: string;
  profit: string;
  production: string;
  bags: string;
  cashFlow: string;
  opening: string;
  moneyIn: string;
  moneyOut: string;
  closing: string;
  salesByProduct: string;
  otherProducts: string;
  otherIncome: string;
  expensesByCategory: string;
  none: string;
  divisions: Record<Division, string>;
  categories: Record<ExpenseCategory, string>;
}

export const LABELS: Record<Language, Labels> = {
  uz: {
    testMessage: 'Toshdaftar ulandi. Hisobotlar shu chatga keladi.',
    monthlyReport: 'Oylik hisobot',
    total: 'Jami',
    income: 'Daromad',
    expenses: 'Xarajatlar',
    wages: 'Ish haqi',
    profit: 'Foyda',
    production: 'Ishlab chiqarish',
    bags: 'Qoplar',
    cashFlow: 'Pul harakati',
    opening: 'Oy boshida',
    moneyIn: 'Kirim',
    moneyOut: 'Chiqim',
    closing: 'Oy oxirida',
    salesByProduct: 'Mahsulotlar boʻyicha sotuv',
    otherProducts: 'Boshqa mahsulotlar',
    otherIncome: 'Boshqa daromad',
    expensesByCategory: 'Toifalar boʻyicha xarajatlar',
    none: 'Bu oyda yoʻq',
    divisions: { quarry: 'Karyer', crusher: 'Maydalagich', enterprise: 'Korxona' },
    categories: {
      fuel: 'Yoqilgʻi',
      explosives: 'Portlovchi modda',
      electricity: 'Elektr energiyasi',
      spare_parts: 'Ehtiyot qismlar',
      repairs: 'Taʼmirlash',
      packaging: 'Qadoqlash',
      transport: 'Transport',
      meals: 'Ovqatlanish',
      rent: 'Ijara',
      taxes: 'Soliqlar',
      interest: 'Foizlar',
      other: 'Boshqa',
    },
  },
  ru: {
    testMessage: 'Toshdaftar подключён. Отчёты будут приходить в этот чат.',
    monthlyReport: 'Отчёт за месяц',
    total: 'Итого',
    income: 'Доходы',
    expenses: 'Расходы',
    wages: 'Зарплата',
    profit: 'Прибыль',
    production: 'Производство',
    bags: 'Мешки',
    cashFlow: 'Движение денег',
    opening: 'На начало месяца',
    moneyIn: 'Приход',
    moneyOut: 'Расход',
    closing: 'На конец месяца',
    salesByProduct: 'Продажи по продукции',
    otherProducts: 'Остальная продукция',
    otherIncome: 'Прочие доходы',
    expensesByCategory: 'Расходы по статьям',
    none: 'В этом месяце нет',
    divisions: { quarry: 'Карьер', crusher: 'Дробилка', enterprise: 'Предприятие' },
    categories: {
      fuel: 'Топливо',
      explosives: 'Взрывчатка',
      electricity: 'Электроэнергия',
      spare_parts: 'Запчасти',
      repairs: 'Ремонт',
      packaging: 'Упаковка',
      transport: 'Транспорт',
      meals: 'Питание',
      rent: 'Аренда',
      taxes: 'Налоги',
      interest: 'Проценты',
      other: 'Прочее',
    },
  },
  en: {
    testMessage: 'Toshdaftar is connected. Reports will arrive in this chat.',
    monthlyReport: 'Monthly report',
    total: 'Total',
    income: 'Income',
    expenses: 'Expenses',
    wages: 'Wages',
    profit: 'Profit',
    production: 'Production',
    bags: 'Bags',
    cashFlow: 'Cash flow',
    opening: 'Opening',
    moneyIn: 'In',
    moneyOut: 'Out',
    closing: 'Closing',
    salesByProduct: 'Sales by product',
    otherProducts: 'Other products',
    otherIncome: 'Other income',
    expensesByCategory: 'Expenses by category',
    none: 'None this month',
    divisions: { quarry: 'Quarry', crusher: 'Crusher', enterprise: 'Enterprise' },
    categories: {
      fuel: 'Fuel',
      explosives: 'Explosives',
      electricity: 'Electricity',
      spare_parts: 'Spare parts',
      repairs: 'Repairs',
      packaging: 'Packaging',
      transport: 'Transport',
      meals: 'Meals',
      rent: 'Rent',
      taxes: 'Taxes',
      interest: 'Interest',
      other: 'Other',
    },
  },
};
