import '@fontsource-variable/inter/opsz.css';
import './page.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createDevApi } from '../devApi';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { Phone } from './phone/Phone';
import { createPreviewServices } from './services/createPreviewServices';
import { createSimulator } from './simulator/simulator';

const apiBaseUrl = import.meta.env.VITE_API_BASE_URL ?? 'http://localhost:4000';
const simulator = createSimulator(createDevApi(apiBaseUrl));
const services = createPreviewServices(simulator, apiBaseUrl);

createRoot(document.getElementById('root')!).render(
  <>
    <Phone simulator={simulator} language={services.locale.language}>
      <App services={services} />
    </Phone>
    <SimulatorPanel simulator={simulator} services={services} />
  </>,
);
