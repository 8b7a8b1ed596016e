import { loadContent } from '../../services/content/loadContent';
import { nrContent } from '../../services/content/nrContent';
import { test as base } from './apiTest';

/** A test whose `server` has the NR catalogue, with an `editor` who can upload, publish and edit. */
export const test = base.extend({
  server: async ({ server }, use) => {
    await loadContent(server.context, [nrContent]);
    await use(server);
  },

  editor: async ({ server }, use) => {
    const client = await server.editor();
    function upload(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'nr-99.pdf');
      return client.post('/nr-uploads', form);
    }
    const publish = ({ id, draft }, choices = {}) =>
      client.post(`/nr-uploads/${id}/publication`, { ...draft.edit, ...choices });
    async function edit(id, choices, stage = 'current') {
      const { body: texts } = await client.get(`/nrs/${id}`);
      return client.put(`/nrs/${id}/${stage}`, { ...texts[stage].edit, ...choices });
    }
    await use({ ...client, upload, publish, edit });
  },
});
