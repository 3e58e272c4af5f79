// Routes load lazily, but a store has to sync, and be wiped, whether or not its screen is opened.
// List every module that calls `createSyncedStore` or `onSessionEnd`.
import './checkout';
import './inbox';
import './kits';
import './plans';
import './profile';
import './push';
import './results';
import './subscription';
