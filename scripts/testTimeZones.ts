import { runNodeCli } from './runNodeCli';

// West of UTC; DST changes at midnight; east of UTC. Jest reads TZ only when its process starts.
const TIME_ZONES = ['America/Los_Angeles', 'America/Santiago', 'Pacific/Auckland'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  runNodeCli('jest/bin/jest', ['--selectProjects', 'rules', '--', 'app/Domain', 'app/Locales'], {
    TZ: timeZone,
  });
}
