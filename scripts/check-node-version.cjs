// CommonJS, because this file must run on the old Node that it reports.
const requiredMajorVersion = Number(require('../package.json').engines.node.replace('>=', ''));

if (parseInt(process.versions.node, 10) < requiredMajorVersion) {
  console.error(
    `Festival Tables needs Node ${requiredMajorVersion}, found ${process.version}. Run "nvm install" or see nodejs.org.`,
  );
  process.exit(1);
}
