export { DEMO_KEY, isDemoKey } from './demoKey';
export { demoHosts, fleetFetch } from './hosts';
export { stuckRuns } from './projects';
export { addDemoServers, clearDemoServers, demoBehind, seedFleet } from './seedFleet';
export { DEMO_SERVERS, FLEET_SIZES, type DemoServer } from './servers';
