import { render } from '@testing-library/react-native';
import { HtmlView } from './HtmlView';
import { PdfView } from './PdfView';
import { VideoView } from './VideoView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getNativeProps = element => render(element).root.props;

describe('HtmlView', () => {
  const element = <HtmlView html="<p>Notes</p>" accessibilityLabel="Notes" />;

  it('disables scripts', () => {
    expect(getNativeProps(element).javaScriptEnabled).toBe(false);
  });

  it.each([
    ['about:blank', true],
    ['https://example.com', false],
    ['tel:108', false],
  ])('answers a request for %s with %s', (url, expected) => {
    expect(getNativeProps(element).onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});

describe('PdfView', () => {
  it('ignores a later change of initialPage', () => {
    const view = render(<PdfView uri="file:///notes.pdf" initialPage={3} />);
    view.rerender(<PdfView uri="file:///notes.pdf" initialPage={4} />);
    expect(view.root.props.page).toBe(3);
  });
});

describe('VideoView', () => {
  it.each([
    ['onLoad', { duration: 90 }, 'onLoad', 90],
    ['onProgress', { currentTime: 12.5 }, 'onProgress', 12.5],
    ['onBuffer', { isBuffering: true }, 'onBufferingChange', true],
    ['onError', { error: { errorCode: '22001' } }, 'onError', expect.any(Error)],
  ])('translates the %s event', (eventName, event, propName, expected) => {
    const listener = jest.fn();
    getNativeProps(<VideoView uri="file:///a.mp4" {...{ [propName]: listener }} />)[eventName](
      event,
    );
    expect(listener).toHaveBeenCalledWith(expected);
  });
});
