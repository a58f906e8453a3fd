export const sharing = {
  async shareTextFile({ fileName, contents, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
