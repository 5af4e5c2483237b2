import {
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Metrics,
} from 'react-native-safe-area-context';

function measureMetrics(element: Element): Metrics {
  const style = getComputedStyle(element);
  const getInset = (edge: string) =>
    parseFloat(style.getPropertyValue(`--inset-${edge}`));

  return {
    frame: {
      x: 0,
      y: 0,
      width: element.clientWidth,
      height: element.clientHeight,
    },
    insets: {
      top: getInset('top'),
      right: 0,
      bottom: getInset('bottom'),
      left: 0,
    },
  };
}

/** Provides the size of the phone's screen and the insets that phone.css declares. */
export function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  const elementRef = useRef<HTMLDivElement>(null);
  const [metrics, setMetrics] = useState<Metrics>();

  useLayoutEffect(() => {
    const element = elementRef.current!;
    const observer = new ResizeObserver(() =>
      setMetrics(measureMetrics(element)),
    );
    observer.observe(element);
    // The insets depend on the window size, even if the size of `element` stays the same.
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={elementRef} className="fill-parent">
      {metrics && (
        <SafeAreaFrameContext value={metrics.frame}>
          <SafeAreaInsetsContext value={metrics.insets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </div>
  );
}
