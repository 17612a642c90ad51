import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';
import { DAY } from '#domain/days.js';
import { fileForm } from '../testing/client.js';
import { onEachEngine, refused } from '../testing/harness.js';

const HEADINGS = 'Name,Mobile,From,To,Move date,Goods,Source';
const LEADS = `${HEADINGS}
Asha Kulkarni,9000000101,Pune,Bangalore,18/02/2027,2bhk,just dial
Vikram Singh,9000000102,Jaipur,Gurugram,03/04/2027,Office,Google
`;

const upload = (person, content, query = '') => person.post(`/enquiries/import?${query}`, fileForm(content));
const refusal = (status, person, content, query = '') =>
  refused(status, person, 'POST', `/enquiries/import?${query}`, fileForm(content));
const counts = ({ created, skipped }) => [created, skipped];
const total = async (person, path) => (await person.get(path)).total;
const workbook = () =>
  writeXlsxFile([
    ['January leads'],
    HEADINGS.split(','),
    [
      'Asha Kulkarni',
      9000000101,
      'Pune',
      'Bengaluru',
      { value: new Date('2027-02-18'), type: Date, format: 'dd/mm/yyyy' },
      '2 BHK',
      'Justdial',
    ],
  ]).toBuffer();

onEachEngine('Importing enquiries', (backend) => {
  test('a preview stores nothing, and an import makes enquiries like typed ones', async () => {
    const owner = await backend.newOwner();
    assert.deepEqual(counts(await upload(owner, LEADS, 'dryRun=true')), [2, 0]);
    assert.equal(await total(owner, '/enquiries'), 0);
    await upload(owner, LEADS);
    const [asha] = (await owner.get('/enquiries?q=asha')).items;
    assert.deepEqual(
      [asha.number, asha.toCity, asha.moveDate, asha.goodsType, asha.source, asha.contactedAt],
      ['ENQ-2027-0001', 'Bengaluru', '2027-02-18', '2 BHK', 'Justdial', null],
    );
    assert.equal((await owner.get(`/customers/${asha.customerId}`)).stateCode, '27');
    const { items } = await owner.get(`/enquiries/${asha.id}/history`);
    assert.deepEqual(
      items.map((entry) => [entry.kind, entry.to]),
      [['received', 'Justdial']],
    );
  });

  test("the same rows add nothing on another day or in another form, but a customer's other move does", async () => {
    const owner = await backend.newOwner();
    await upload(owner, LEADS);
    backend.clock.advance(DAY);
    const resaved = `\ufeffsep=;\r\nLeads, January\r\n\r\n${LEADS.toUpperCase().replaceAll(',', ';').replace('18/02/2027', '18-Feb-27')};;;\r\n`;
    assert.deepEqual(counts(await upload(owner, resaved, 'source=Sulekha&receivedDate=2027-01-02')), [0, 2]);
    assert.deepEqual(counts(await upload(owner, await workbook())), [0, 1]);
    assert.deepEqual(counts(await upload(owner, LEADS.replace('Bangalore', 'Goa'))), [1, 1]);
    assert.equal(await total(owner, '/customers'), 2);
  });

  test('two imports at once add each row once', async () => {
    const owner = await backend.newOwner();
    const file = `Mobile\n${Array.from({ length: 600 }, (_, index) => 9000001000 + index).join('\n')}`;
    const [first, second] = await Promise.all([upload(owner, file), upload(owner, file)]);
    assert.equal(first.created + second.created, 600);
    assert.equal(await total(owner, '/enquiries?q=ENQ-2027-0600'), 1);
    assert.equal(await total(owner, '/customers'), 600);
  });

  test('a nameless customer gains the name, and another name on that phone is another customer', async () => {
    const owner = await backend.newOwner();
    const { id } = await owner.add('/customers', { phone: '9000000101' });
    await upload(owner, 'Name,Mobile\nAsha,9000000101 / 9000000109\nRavi,9000000101');
    const customer = await owner.get(`/customers/${id}`);
    assert.deepEqual([customer.name, customer.altPhone], ['Asha', '9000000109']);
    assert.equal(await total(owner, '/customers'), 2);
  });

  test('each skipped row says why, by its line', async () => {
    const file =
      'Mobile,Move date\n12345,\n\n9000000101,31/02/2027\n9E+09,\n9000000102,not fixed\n9000000102,not fixed';
    const { rows } = await upload(await backend.newOwner(), file);
    assert.deepEqual(
      rows.map(({ line, problem }) => [line, problem]),
      [
        [2, '"12345" is not a 10-digit mobile number'],
        [4, 'Move date "31/02/2027" is not a date like 18/02/2027'],
        [5, 'The spreadsheet shortened the mobile number to "9E+09". Format that column as text'],
        [6, null],
        [7, 'Same as line 6'],
      ],
    );
  });

  test('columns can be corrected, and a received date comes from a column or the request', async () => {
    const owner = await backend.newOwner();
    await upload(
      owner,
      'Who,Reach,Date\nAsha,9000000101,02/01/2027 5:30 pm\nRavi,9000000102,',
      'columns=name:0,receivedDate:2&receivedDate=2027-01-04&source=sulekha',
    );
    const { items } = await owner.get('/enquiries');
    assert.deepEqual(
      items.map((item) => [item.customerName, item.createdAt, item.moveDate, item.source]),
      [
        ['Ravi', '2027-01-03T18:30:00.000Z', null, 'Sulekha'],
        ['Asha', '2027-01-02T12:00:00.000Z', null, 'Sulekha'],
      ],
    );
  });

  test('a month-first file is refused until its order is stated', async () => {
    const owner = await backend.newOwner();
    const file = LEADS.replace('18/02', '02/18');
    assert.match((await refusal(422, owner, file)).fields.dateOrder, /Line 2 .* month first/);
    const { rows } = await upload(owner, file, 'dateOrder=month');
    assert.deepEqual(
      rows.map((row) => row.moveDate),
      ['2027-02-18', '2027-03-04'],
    );
  });

  test('a file past a limit is refused whole', async () => {
    const owner = await backend.newOwner();
    const parts = unzipSync(await workbook());
    const sheet = 'xl/worksheets/sheet1.xml';
    const farCell = strFromU8(parts[sheet]).replace(
      '</sheetData>',
      '<row r="40000"><c r="XFD40000"><v>1</v></c></row>$&',
    );
    await refusal(413, owner, `Mobile\n${'9000000101\n'.repeat(50_001)}`);
    await refusal(413, owner, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
    await refusal(
      413,
      owner,
      zipSync({ ...parts, [sheet]: Buffer.alloc(70 * 1024 * 1024, ' ') }, { level: 1 }),
    );
    await refusal(413, owner, zipSync({ ...parts, [sheet]: strToU8(farCell) }));
    assert.equal(await total(owner, '/enquiries'), 0);
  });

  test('an unreadable file gets a message that names the cause', async () => {
    const owner = await backend.newOwner();
    assert.match(
      (await refusal(422, owner, Buffer.from('Name,Mobile\nRené,9000000101', 'latin1'))).message,
      /UTF-8/,
    );
    assert.match(
      (await refusal(422, owner, 'Name,Mobile\n"Asha,9000000101\nRavi,9000000102')).message,
      /Line 2/,
    );
    assert.match((await refusal(422, owner, '')).message, /No column of mobile numbers/);
  });

  test('a damaged file is read or refused, never a server error', async () => {
    const owner = await backend.newOwner();
    const files = fc.constantFrom(Buffer.from(LEADS), await workbook());
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { maxLength: 8 });
    const property = fc.asyncProperty(files, damage, async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      const { status } = await owner.request('POST', '/enquiries/import', fileForm(bytes));
      assert.ok([200, 413, 422].includes(status));
    });
    await fc.assert(property, { seed: 11, numRuns: 150 });
  });
});
