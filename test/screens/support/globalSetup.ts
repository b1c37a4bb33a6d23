import { launchTestApi } from '../../api/launch';

export default async function startTestApi() {
  globalThis.stopTestApi = await launchTestApi();
}
