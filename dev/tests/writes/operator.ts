import { readDraft, stringifyJson } from '@midwatch/core';
import {
  addServer,
  changesOf,
  deleteDocument,
  deletePreviewQuery,
  openedDocumentQuery,
  renewHealth,
  saveEdit,
  settingsOf,
  turnWriteModeOff,
  turnWriteModeOn,
  undoChange,
} from '@midwatch/state';
import { createDatabases, createStandInNetwork } from '../../server';
import { recordedShop } from '../databases/recordedShop';
import { createTestRuntime } from '../support/runtime';

export const isWrite = ({ method }) => method !== 'GET';

const pathTo = (name: string) => {
  const [collectionId, documentId] = name.split(/\/(.*)/);
  return { databaseId: 'shop', collectionId, documentId };
};

const runtimes = [];
afterEach(() => {
  for (const runtime of runtimes.splice(0)) {
    turnWriteModeOff(runtime);
    runtime.queryClient.clear();
  }
});

/** Somebody on Pro, in write mode on one stand-in, who does what the screens do. */
export async function createOperator(documents, { version = '1.9.6', ...services } = {}) {
  const network = createStandInNetwork();
  const runtime = createTestRuntime({ fetch: network.fetch, isPro: true, ...services });
  runtimes.push(runtime);

  async function connect(host: string) {
    const databases = createDatabases([recordedShop(documents)]);
    const standIn = network.add(host, { version, project: { databases } });
    const { endpoint, projectId, key } = standIn;
    const server = await addServer(
      runtime,
      { name: host, kind: 'selfHosted', endpoint, projectId },
      key,
    );
    await renewHealth(runtime, server);
    return { standIn, server };
  }

  const { standIn, server } = await connect('shop.test');
  settingsOf(runtime).setState({ activeServerId: server.id });
  turnWriteModeOn(runtime, server.id);

  const open = (name) => openedDocumentQuery(runtime, server, pathTo(name)).queryFn();
  const preview = (name) => deletePreviewQuery(runtime, server, pathTo(name)).queryFn();
  const changes = () => changesOf(runtime).getState();

  function save({ target, document }, fields) {
    const text = stringifyJson({ ...document.data, ...fields }, 2);
    const { changed } = readDraft(text, document, target.collection);
    return saveEdit(runtime, { target, document }, changed);
  }
  const confirmDelete = (shown) => deleteDocument(runtime, shown);

  return {
    runtime,
    server,
    standIn,
    connect,
    open,
    preview,
    save,
    confirmDelete,
    changes,
    read: async (name) => (await open(name)).document,
    edit: async (name, fields) => save(await open(name), fields),
    remove: async (name) => confirmDelete(await preview(name)),
    undo: (change = changes()[0], overwriting?) => undoChange(runtime, change, overwriting),
    writes: () => standIn.requests.filter(isWrite),

    /** An edit by someone else, which the app neither makes nor logs. */
    async editElsewhere(name, data) {
      const url = `${standIn.endpoint}/databases/shop/collections/${name.replace('/', '/documents/')}`;
      const headers = { 'X-Appwrite-Project': standIn.projectId, 'X-Appwrite-Key': standIn.key };
      const answer = standIn.fetch(url, {
        method: 'PATCH',
        headers,
        body: stringifyJson({ data }),
      });
      standIn.requests.pop();
      expect((await answer).status).toBe(200);
    },
  };
}
