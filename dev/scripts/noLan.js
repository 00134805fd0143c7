// With no interfaces to choose from, Expo's CLI does not probe the network for this computer's address.
require('node:os').networkInterfaces = () => ({});
