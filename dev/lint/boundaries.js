// Which part of the app may import which.

const pureDomain = 'A domain is pure: no React, Redux, axios or Expo, and no layer that uses them.';
const propsOnly = 'Components take props, and never touch the store.';

const storePackages = ['react-redux', 'redux', '@reduxjs/*'];
const storeUsers = ['src/features/*/application/**', 'src/{bootstrap,navigation,screens}/**'];
// Components are built from hooks/ and theme/, so the same rule holds there.
const presentation = 'src/{components,hooks,theme}/**';
const domains = 'src/features/*/domain/**';

exports.boundaries = {
  zones: [
    { target: domains, from: [...storeUsers, presentation, 'modules/**'], message: pureDomain },
    {
      target: ['*.{ts,tsx}', 'src/!(bootstrap|features)/**', 'src/features/*/!(infrastructure)/**'],
      from: 'src/features/*/infrastructure/**',
      message: 'Only src/bootstrap imports an infrastructure/. Take the service from the thunk argument.',
    },
    { target: presentation, from: storeUsers, message: propsOnly },
    { target: '.', from: ['dev', 'test'], message: 'Nothing that ships imports dev/ or test/.' },
  ],
  packages: [
    {
      files: [domains],
      group: [...storePackages, 'react', 'react-*', '@react-*/*', 'axios*', 'expo', 'expo-*', '@expo*/*'],
      message: pureDomain,
    },
    { files: [presentation], group: storePackages, message: propsOnly },
  ],
};

exports.writesBan = {
  property: 'writes',
  message: "Only src/features/changes calls AdsApi's writes. Propose a Change.",
};
