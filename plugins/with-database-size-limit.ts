import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const DATABASE_SIZE_LIMIT_MB = 2048;

/** AsyncStorage's default limit on Android is 6 MB, which is about 20,000 episodes. */
const withDatabaseSizeLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_LIMIT_MB),
    );
    return mod;
  });

export default withDatabaseSizeLimit;
