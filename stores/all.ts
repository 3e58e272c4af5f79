// Routes load lazily, but a store has to sync, and be wiped, whether or not its screen is opened.
// List every module that calls `createSyncedStore` or `onSessionEnd`.
import './account';
import './appLock';
import './checkout';
import './content';
import './downloads';
import './inbox';
import './kits';
import './listening';
import './plans';
import './player';
import './profile';
import './push';
import './results';
import './subscription';
