import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createPhoneServices } from "@/services/create-phone-services";

// app.config.ts fails the build when this variable is not an HTTPS URL.
const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL!);

registerRootComponent(() => <App services={services} />);
