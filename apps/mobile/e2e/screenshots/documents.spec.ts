import path from 'node:path';

import { expect, test } from '../support/demoFixtures';

const LANGUAGE_NAMES = { en: 'English', ru: 'Русский', uz: 'Oʻzbekcha' };

/** Shares the open document and prints it to `screenshots/<language>/<name>.pdf`. */
async function printDocument({ phone, language, t }, name) {
  const { bytes } = await phone.captureSharedFile(() => phone.tap(t('documents.share')));
  const page = await phone.page.context().newPage();
  await page.setContent(bytes.toString('utf8'));
  await page.pdf({
    path: path.resolve(__dirname, '../../screenshots', language, `${name}.pdf`),
    preferCSSPageSize: true,
  });
  await page.close();
}

test('the three documents', async ({ phone, owner, capture, language, t }) => {
  const fixtures = { phone, language, t };
  await phone.signIn(owner);
  await phone.getRow(t('terms.onCredit')).first().click();
  await phone.tap(t('entries.deliveryNote'));
  await printDocument(fixtures, 'documents-delivery-note');
  await capture('documents-delivery-note');
  await phone.tap(LANGUAGE_NAMES[language]);
  await capture('documents-language-sheet');

  await phone.restartApp();
  await phone.openFromMore(t('more.workers'));
  await phone.tap(/^Rustam Qodirov/);
  await phone.tap(t('common.earlier'));
  await phone.tap(t('workers.payslip'));
  await printDocument(fixtures, 'documents-payslip');
  await capture('documents-payslip');

  await phone.restartApp();
  await phone.openFromMore(t('more.customers'));
  await phone.fill(t('customers.search'), 'Nurobod Beton');
  await phone.tap(/^Nurobod Beton/);
  await phone.tap(t('customers.statement'));
  await expect(phone.getByText(t('documents.share'))).toBeVisible();
  await capture('documents-statement');
  await phone.goBack();

  await phone.setAirplaneMode(true);
  await phone.tap(t('customers.recordPayment'));
  await phone.fill(t('terms.fields.amount'), '1000000');
  await phone.tap(t('common.save'));
  await phone.tap(t('customers.statement'));
  await phone.tap(t('documents.statement.ranges.allTime'));
  await capture('documents-statement-pending');
  await printDocument(fixtures, 'documents-statement');
});
