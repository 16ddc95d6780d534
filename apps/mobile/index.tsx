import { registerApp } from "./src/registerApp";
import { deviceServices } from "./src/services/deviceServices";
import { enableOfflineUse } from "./src/services/offline";

registerApp(deviceServices);
enableOfflineUse();
