import { render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';
import { createDevicePdfRenderer } from './createDevicePdfRenderer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `base64 of ${uri}` })),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PENDING_FOREVER = new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  Asset.fromModule.mockReset();
  printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
});

afterEach(() => jest.useRealTimers());

describe('printToFile', () => {
  test('prints on A4 without margins or font scaling', async () => {
    await createDevicePdfRenderer().printToFile('<p>Slip</p>');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Slip</p>',
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  test('rejects with the error of a failed print', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('No space left'));

    await expect(createDevicePdfRenderer().printToFile('first')).rejects.toThrow('No space left');
  });

  test('does not start a print while another runs', async () => {
    printToFileAsync.mockReturnValueOnce(PENDING_FOREVER);
    const { printToFile } = createDevicePdfRenderer();

    void printToFile('first');
    void printToFile('second');
    await jest.advanceTimersByTimeAsync(1000);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  test('rejects after the timeout', async () => {
    printToFileAsync.mockReturnValueOnce(PENDING_FOREVER);

    const errorPromise = createDevicePdfRenderer()
      .printToFile('first')
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await errorPromise).toEqual(new Error('printToFileAsync exceeded 120000 ms'));
  });

  test('runs the next print after a timeout', async () => {
    printToFileAsync.mockReturnValueOnce(PENDING_FOREVER);
    const { printToFile } = createDevicePdfRenderer();

    const results = Promise.allSettled([printToFile('first'), printToFile('second')]);
    await jest.advanceTimersByTimeAsync(120_000);

    const [, secondResult] = await results;
    expect(secondResult.value).toBe('file:///cache/Print/1.pdf');
  });
});

describe('fonts', () => {
  test('are not loaded when the renderer is created', () => {
    createDevicePdfRenderer();

    expect(Asset.fromModule).not.toHaveBeenCalled();
  });

  test('are read in base64 from their local asset', async () => {
    const downloadAsync = async () => ({ localUri: 'file:///cache/inter.woff2' });
    Asset.fromModule.mockReturnValue({ downloadAsync });

    const content = await createDevicePdfRenderer().readFont('inter-latin-500');

    expect(content).toBe('base64 of file:///cache/inter.woff2');
  });
});

describe('HtmlPreview', () => {
  function renderWebView() {
    const { HtmlPreview } = createDevicePdfRenderer();
    render(<HtmlPreview html="<p>Slip</p>" label="Preview" />);
    return screen.getByLabelText('Preview').props;
  }

  test('shows the HTML with scripts off', () => {
    expect(renderWebView()).toMatchObject({
      source: { html: '<p>Slip</p>' },
      javaScriptEnabled: false,
    });
  });

  test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['file:///cache/other.html', false],
  ])('answers a request to load %s with %s', (url, expectedAnswer) => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
  });
});
