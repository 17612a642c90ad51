import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '#domain/days.js';
import { onEachEngine } from '../testing/harness.js';
import { addCustomer, addJob } from '../testing/work.js';

const MOST_JOBS = 400;

onEachEngine('A working set that outgrows a phone', (backend) => {
  it('says that it was cut short, and leaves out the oldest work', async () => {
    const owner = await backend.newOwner();
    const { id: customerId } = await addCustomer(owner);
    const oldest = await addJob(owner, { customerId });
    backend.clock.advance(MINUTE);
    const held = async () => {
      const { cutShort, records } = await owner.get('/working-set');
      return {
        cutShort,
        count: records.jobs.length,
        hasOldest: records.jobs.some(({ id }) => id === oldest.id),
      };
    };

    for (let count = 1; count < MOST_JOBS; count += 1) await addJob(owner, { customerId });
    assert.deepEqual(await held(), { cutShort: false, count: MOST_JOBS, hasOldest: true });
    await addJob(owner, { customerId });
    assert.deepEqual(await held(), { cutShort: true, count: MOST_JOBS, hasOldest: false });
  });

  it('is cut short by its size too, when the records are long', async () => {
    const owner = await backend.newOwner();
    const { id: customerId } = await addCustomer(owner, { notes: 'x'.repeat(5000) });
    for (let count = 0; count < 100; count += 1) await addJob(owner, { customerId });

    const { cutShort, records } = await owner.get('/working-set');
    assert.equal(cutShort, true);
    assert.ok(records.jobs.length > 0 && records.jobs.length < 100, `${records.jobs.length} jobs`);
  });
});
