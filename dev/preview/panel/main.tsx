import {createRoot} from 'react-dom/client';
import {Panel} from './Panel';

const frame = document.querySelector('iframe')!;
const root = createRoot(document.getElementById('panel')!);

function draw(): void {
  const phone = frame.contentWindow;
  if (phone?.standIns) root.render(<Panel phone={phone} onChange={draw} />);
}

// The stand-ins are plain objects that announce nothing, so the panel looks at them now and then.
setInterval(draw, 250);
