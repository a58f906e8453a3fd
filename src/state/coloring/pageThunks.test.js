import { relaunchStore } from '../../../test/app/testStore';
import { disposeColoringPage } from '../../utils/coloring/coloringPage';
import { createOperation } from '../../utils/coloring/operations';
import { listRegions } from '../../utils/coloring/regionIndex';
import { decodePageImage, readRgbaPixels } from '../../utils/coloring/surfaces';
import { createPictureImage } from '../../utils/coloring/testDoubles/pictures';
import { selectCardById } from '../cards/cardsSlice';
import { updateCard } from '../cards/cardThunks';
import { addOperation, undoOperation } from './drawingThunks';
import { openColoringPage, saveRenderedPage } from './pageThunks';
import {
  CARD_ID,
  FILL,
  getDrawing,
  openDeviceWithCard,
} from './testDoubles/coloringDevice';

const PICTURE_FILE_NAME = 'card-1.image.jpg';
const PICTURE_BASE64 = createPictureImage('#BDE6FF', [
  { radius: 312, color: '#FF9A3D' },
]).encodeToBase64();
const openedPages = [];
let store;
let services;

async function addPicture() {
  await services.fileStorage.writeFile(
    PICTURE_FILE_NAME,
    PICTURE_BASE64,
    'base64',
  );
  await store.dispatch(
    updateCard(CARD_ID, { imageFileName: PICTURE_FILE_NAME }),
  );
}

async function openPage() {
  const page = await store.dispatch(openColoringPage(CARD_ID));
  openedPages.push(page);
  return page;
}

async function countPageRegions() {
  return listRegions((await openPage()).regionIndex).length;
}

function addFill() {
  return store.dispatch(addOperation(CARD_ID, FILL));
}

beforeEach(async () => {
  ({ store, services } = await openDeviceWithCard());
});

afterEach(() => openedPages.splice(0).forEach(disposeColoringPage));

describe('openColoringPage', () => {
  it('reuses the saved line art', async () => {
    await addPicture();
    await openPage();

    await services.fileStorage.deleteFile(PICTURE_FILE_NAME);

    expect(await countPageRegions()).toBe(2);
  });

  it('traces the picture again when the saved line art is corrupt', async () => {
    await addPicture();

    await services.fileStorage.writeFile(
      'card-1.coloring-lines.png',
      'corrupt',
      'utf8',
    );

    expect(await countPageRegions()).toBe(2);
  });

  it('gives a blank page when the picture file is missing', async () => {
    await addPicture();

    await services.fileStorage.deleteFile(PICTURE_FILE_NAME);

    expect(await countPageRegions()).toBe(1);
  });

  it('traces a late picture if the blank page is unpainted', async () => {
    await openPage();

    await addPicture();

    expect(await countPageRegions()).toBe(2);
  });

  it('puts no lines over a freehand drawing when the picture arrives late', async () => {
    await openPage();
    await addFill();

    await addPicture();

    expect(await countPageRegions()).toBe(1);
  });

  it('traces a late picture again when its line art is lost after painting', async () => {
    await openPage();
    await addPicture();
    await openPage();
    await addFill();

    await services.fileStorage.deleteFile('card-1.coloring-lines.png');

    expect(await countPageRegions()).toBe(2);
  });

  it('opens the page when the disk is too full to save the line art', async () => {
    await addPicture();

    services.fileStorage.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    expect(await countPageRegions()).toBe(2);
  });

  it('still has the drawing after a failed read', async () => {
    await openPage();
    await addFill();
    store = await relaunchStore({ store, services });
    services.fileStorage.readFile.mockRejectedValueOnce(new Error('EIO'));
    await expect(openPage()).rejects.toThrow('EIO');

    await openPage();

    expect(getDrawing(store).operations).toMatchObject([FILL]);
  });
});

describe('saveRenderedPage', () => {
  async function renderPage(page) {
    await store.dispatch(saveRenderedPage(CARD_ID, page));
    return selectCardById(store.getState(), CARD_ID).coloringPage;
  }

  async function listRenderedFileNames() {
    const fileNames = await services.fileStorage.listFileNames();
    return fileNames.filter(fileName => fileName.endsWith('.jpg'));
  }

  it('renders the lines over an eraser stroke', async () => {
    await addPicture();
    const page = await openPage();
    const eraser = createOperation(
      { toolName: 'eraser', isClipped: false },
      FILL.origin,
      1,
    );
    await store.dispatch(
      addOperation(CARD_ID, { ...eraser, pathData: 'M0 512L400 512' }),
    );

    const { renderedFileName } = await renderPage(page);

    const pixels = readRgbaPixels(
      decodePageImage(
        await services.fileStorage.readFile(renderedFileName, 'base64'),
      ),
    );
    const isDarkAt = x => pixels[(512 * 1024 + x) * 4] < 128;
    expect([180, 200, 220].map(isDarkAt)).toEqual([false, true, false]);
  });

  describe('after a first render', () => {
    let page;
    let firstFileName;

    beforeEach(async () => {
      page = await openPage();
      await addFill();
      firstFileName = (await renderPage(page)).renderedFileName;
    });

    it('replaces the file with one of a new name', async () => {
      await addFill();

      const { renderedFileName } = await renderPage(page);

      expect(renderedFileName).not.toBe(firstFileName);
      expect(await listRenderedFileNames()).toEqual([renderedFileName]);
    });

    it('writes nothing for an unchanged drawing', async () => {
      services.fileStorage.writeFile.mockClear();

      await renderPage(page);

      expect(services.fileStorage.writeFile).not.toHaveBeenCalled();
    });

    it('keeps the previous file when the disk is full', async () => {
      await addFill();
      services.fileStorage.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

      const { renderedFileName } = await renderPage(page);

      expect(renderedFileName).toBe(firstFileName);
      expect(await listRenderedFileNames()).toEqual([firstFileName]);
    });

    it('removes the drawing from the card when all paint is undone', async () => {
      await store.dispatch(undoOperation(CARD_ID));

      expect(await renderPage(page)).toBeNull();
    });
  });
});
