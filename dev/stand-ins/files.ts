import type {Files} from 'services/types';

/** A download in place of the share sheet, and the browser's file chooser. */
export const files: Files = {
  async create({name, mimeType, encoding}) {
    const parts: Blob[] = [];
    return {
      async append(content) {
        parts.push(
          encoding === 'base64'
            ? await (await fetch(`data:;base64,${content}`)).blob()
            : new Blob([content]),
        );
      },
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, {type: mimeType}));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
      },
      async discard() {
        parts.length = 0;
      },
    };
  },

  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {bytes: file.size, readText: () => file.text()} : null);
      };
      input.click();
    }),
};
