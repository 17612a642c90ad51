import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onEachEngine } from '../testing/harness.js';
import { addCustomer } from '../testing/work.js';
import { inSharedSnapshot, sideBySide } from './snapshot.js';

const customersIn = ({ db }) => db.selectFrom('customers').select('id').execute();

onEachEngine('Two reads side by side', (backend) => {
  it('see the same rows, whatever is saved meanwhile', async () => {
    const owner = await backend.newOwner();
    const { id } = await addCustomer(owner);
    let saving;
    const seen = await inSharedSnapshot(backend, async (snapshot) => {
      await customersIn(snapshot);
      saving = addCustomer(owner);
      // On SQLite, a write waits until the snapshot is over.
      if (backend.db.engine === 'postgres') await saving;
      return sideBySide(snapshot, customersIn, customersIn);
    });
    await saving;
    assert.deepEqual(seen, [[{ id }], [{ id }]]);
    assert.equal((await customersIn(backend)).length, 2);
  });

  it('fail when either does, and give their connections back', async () => {
    const broken = ({ db }) => db.selectFrom('nowhere').selectAll().execute();
    for (let round = 0; round < 12; round++) {
      const reads = round % 2 ? [broken, customersIn] : [customersIn, broken];
      await assert.rejects(
        inSharedSnapshot(backend, (snapshot) => sideBySide(snapshot, ...reads)),
        /nowhere/,
      );
    }
  });

  it('serve more reports at once than there are connections', async () => {
    const owner = await backend.newOwner();
    const reports = await Promise.all(Array.from({ length: 30 }, () => owner.get('/reports/staff')));
    assert.deepEqual(new Set(reports.map(({ rowCount }) => rowCount)), new Set([1]));
  });
});
