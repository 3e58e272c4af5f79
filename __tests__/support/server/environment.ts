import { once } from 'node:events';
import { connect } from 'node:net';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';

/** Gives each test file a real server, with its own database, mailbox and clock. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.loan = connect(Number(process.env.SERVER_HOST_PORT), '127.0.0.1');
    const [serverUrl] = await once(this.loan, 'data');
    this.global.serverUrl = String(serverUrl);
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    this.loan?.destroy();
    await super.teardown();
  }
}
