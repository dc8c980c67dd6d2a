// Package reliability holds the tests of whole deployments: several servers on one database, a
// killed process, a database outage and thousands of sockets. It has no production code.
package reliability
