import accounts from './accounts.json';
import attendance from './attendance.json';
import auth from './auth.json';
import changeLog from './changeLog.json';
import common from './common.json';
import crusher from './crusher.json';
import customers from './customers.json';
import documents from './documents.json';
import enterprise from './enterprise.json';
import entries from './entries.json';
import errors from './errors.json';
import exportData from './exportData.json';
import home from './home.json';
import loans from './loans.json';
import more from './more.json';
import periods from './periods.json';
import products from './products.json';
import quarry from './quarry.json';
import queue from './queue.json';
import records from './records.json';
import reports from './reports.json';
import sales from './sales.json';
import search from './search.json';
import settings from './settings.json';
import setup from './setup.json';
import staff from './staff.json';
import telegram from './telegram.json';
import terms from './terms.json';
import validation from './validation.json';
import workerPicker from './workerPicker.json';
import workers from './workers.json';

export const en = {
  accounts,
  attendance,
  auth,
  changeLog,
  common,
  crusher,
  customers,
  documents,
  enterprise,
  entries,
  errors,
  exportData,
  home,
  loans,
  more,
  periods,
  products,
  quarry,
  queue,
  records,
  reports,
  sales,
  search,
  settings,
  setup,
  staff,
  telegram,
  terms,
  validation,
  workerPicker,
  workers,
};
