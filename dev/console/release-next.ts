// The sample GP releases the next result in the console. The phone's tests run this as a child
// process, with the server's address and a comment, as they cannot load a browser themselves.
import { launchBrowser } from '../browser';
import { World } from '../harness/world';
import { openConsole } from './steps';

const [url = '', comment = ''] = process.argv.slice(2);

const browser = await launchBrowser();
const page = await browser.newPage();
page.setDefaultTimeout(120_000);
await openConsole({ world: new World(url), page }, 'gp');
await page.getByRole('link', { name: 'Review next' }).click();
await page.getByLabel('Your comment to the customer').fill(comment);
await page.getByRole('button', { name: 'Release and open next' }).click();
await page.getByText('Nothing to review').waitFor();
await browser.close();
