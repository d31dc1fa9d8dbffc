// Under DEBUG=* the MQTT libraries print the broker's password. They read DEBUG as they load.
process.env.DEBUG &&= `${process.env.DEBUG},-mqtt*`;
