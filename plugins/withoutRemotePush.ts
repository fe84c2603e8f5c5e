import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-notifications asks for Apple's push service, which the app never uses. List this first, so that it runs last. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults["aps-environment"];
    return project;
  });

export default withoutRemotePush;
