import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDirectory, crowdOf, STAFF } from '../helpers/directory.js';
import { button, needsChromium, phoneState, see, seeNo, shown, setUpPhones } from '../helpers/phones.js';

/** Lists draw only the rows near the screen. */
async function scrollTo(page, text) {
  await page.mouse.move(200, 500);
  for (let turns = 0; turns < 200 && (await shown(page, text).count()) === 0; turns += 1)
    await page.mouse.wheel(0, 300);
  await see(page, text);
}

describe('the directory', needsChromium(), () => {
  const { inro, phones } = setUpPhones();

  it('acceptance check 11: directory filter', async () => {
    const { admin, employee, setPolicy, unitNamed } = await addDirectory(inro);
    const lab = (await admin.post('/admin/directory/units', { name: 'Laboratory' })).body;
    await setPolicy({ defaultDirectoryFilter: { unitId: (await unitNamed('Sales')).id } });
    const page = await phones.open(employee, { path: '/directory' });
    await see(page, '4 people in Sales');
    await see(page, 'Sales West');
    await seeNo(page, 'Finance');

    await button(page, 'Remove Sales').click();
    await see(page, '6 people');
    await see(page, 'Finance');

    // The override outlives the app, is set in Settings too, and gives way once its unit is gone.
    await page.goto('/settings');
    await page.getByRole('button', { name: /Directory filter.*Everyone/ }).click();
    await button(page, 'Choose a unit').click();
    await shown(page, 'Laboratory').click();
    await page.getByRole('button', { name: /Directory filter.*Laboratory/ }).waitFor();
    await admin.delete(`/admin/directory/units/${lab.id}`);
    await page.goto('/directory');
    await see(page, '4 people in Sales');
  });

  it('is browsed, filtered and searched, and leads to a call and a chat', async () => {
    const { admin, addPerson } = await addDirectory(inro, {
      staff: STAFF + crowdOf(31, 'Depot'),
      policy: { connectors: [{ id: 'line', type: 'phone', baseUrl: 'tel:0033' }] },
    });
    await addPerson('Ken Mori', { email: 'ken.mori@hinode.example' });
    const page = await phones.open(admin, { path: '/directory' });
    await button(page, 'Depot, 31 people').click();
    await see(page, 'Clerk 100');
    await scrollTo(page, 'Show more');
    await button(page, 'Show more').click();
    await see(page, 'Clerk 130');

    await button(page, 'Status: Active').click();
    await page.getByRole('radio', { name: 'Left' }).click();
    await button(page, 'Sales, 1 person').click();
    await button(page, 'Sales West, 1 person').click();
    await see(page, 'Taro Gone');
    await button(page, 'Status: Left').click();
    await page.getByRole('radio', { name: 'Active' }).click();

    await button(page, 'Role').click();
    await page.getByRole('dialog').getByText('Controller').click();
    await button(page, 'Finance, 1 person').waitFor();
    await page.getByRole('searchbox').fill('ＭＯＲＩ');
    await see(page, 'No matches');
    await button(page, 'Search everyone').click();
    await shown(page, 'Ken Mori').click();
    await see(page, 'Sales › Sales West');

    await button(page, 'Call').click();
    await page.getByRole('dialog').getByText('090-1234-5605').click();
    assert.equal((await phoneState(page)).dialled, 'tel:003309012345605');
    await button(page, 'Chat').click();
    await page.waitForURL(/\/chat\/\w+/);
  });
});
