// Stands in for the stylesheet, which only Metro can build. In tests a className stays a plain prop.
